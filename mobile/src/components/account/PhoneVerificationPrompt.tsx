export function PhoneVerificationPrompt(): null {
  return null;
}

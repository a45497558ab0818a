export function CreditsTab(): null {
  return null;
}

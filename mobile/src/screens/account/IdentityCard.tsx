export function IdentityCard(): null {
  return null;
}

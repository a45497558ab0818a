export function BannersTab(): null {
  return null;
}

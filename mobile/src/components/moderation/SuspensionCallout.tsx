export function SuspensionCallout(): null {
  return null;
}

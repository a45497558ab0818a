export function OwnListingsTab(_props: { group: 'active' | 'inactive' }): null {
  return null;
}

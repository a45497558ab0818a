export function ReportSheet(_props: {
  targetType: 'listing' | 'user' | 'message';
  targetId: string;
  onClose: () => void;
}): null {
  return null;
}

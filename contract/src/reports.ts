export const REPORT_REASONS = [
  'fraud',
  'prohibited_item',
  'offensive_content',
  'spam',
  'other',
] as const;

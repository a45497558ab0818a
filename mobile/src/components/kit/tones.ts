import type { ColorRole } from '../../theme/theme';

export const TONES = {
  success: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'divider' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  boost: { foreground: 'onBoost', background: 'boost' },
  solid: { foreground: 'onPrimary', background: 'primary' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;

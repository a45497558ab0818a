/** TalkBack announces a live region, and ignores the alert role alone. */
export const ALERT_PROPS = { role: 'alert', 'aria-live': 'assertive' } as const;

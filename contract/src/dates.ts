import type { Language, Timestamp } from './common';

const TIME_ZONE = 'Africa/Douala';

type TimestampFormatter = (timestamp: Timestamp, language: Language) => string;

function createFormatter(options: Intl.DateTimeFormatOptions): TimestampFormatter {
  const formats = {
    fr: new Intl.DateTimeFormat('fr-FR', { ...options, timeZone: TIME_ZONE }),
    en: new Intl.DateTimeFormat('en-GB', { ...options, timeZone: TIME_ZONE }),
  };
  return (timestamp, language) => formats[language].format(new Date(timestamp));
}

export const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
export const formatTime = createFormatter({ hour: '2-digit', minute: '2-digit' });

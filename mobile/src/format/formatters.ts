import { formatInteger, formatXaf } from '@luumo/contract/amounts';
import type { Category } from '@luumo/contract/categories';
import type { Language, Timestamp } from '@luumo/contract/common';
import { formatDate, formatMonth, formatTime } from '@luumo/contract/dates';
import { CREDIT_PRICE_XAF } from '@luumo/contract/pricing';
import { REGION_NAMES, type Region } from '@luumo/contract/regions';
import { formatUnit } from '@luumo/contract/units';
import type { TFunction } from 'i18next';

export interface Formatters {
  formatInteger: (value: number) => string;
  formatXaf: (amountXaf: number) => string;
  formatCredits: (credits: number) => string;
  /** Credits with their value in francs. */
  formatCreditPrice: (credits: number) => string;
  formatUnit: (unit: string, count?: number) => string;
  formatRegion: (region: Region) => string;
  formatCategory: (category: Category) => string;
  formatDate: (timestamp: Timestamp) => string;
  formatMonth: (timestamp: Timestamp) => string;
  formatTime: (timestamp: Timestamp) => string;
  /** Time since the instant, such as `3 h`. */
  formatAge: (timestamp: Timestamp) => string;
}

function formatAge(timestamp: Timestamp, t: TFunction): string {
  const minutes = Math.floor((Date.now() - Date.parse(timestamp)) / 60_000);
  if (minutes < 1) return t('common.ageNow');
  if (minutes < 60) return t('common.ageMinutes', { minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('common.ageHours', { hours })
    : t('common.ageDays', { days: Math.floor(hours / 24) });
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const formatCredits = (count: number): string =>
    t('common.credits', { count, amount: formatInteger(count, language) });
  return {
    formatInteger: (value) => formatInteger(value, language),
    formatXaf: (amountXaf) => formatXaf(amountXaf, language),
    formatCredits,
    formatCreditPrice: (credits) =>
      `${formatCredits(credits)} · ${formatXaf(credits * CREDIT_PRICE_XAF, language)}`,
    formatUnit: (unit, count) => formatUnit(unit, language, count),
    formatRegion: (region) => REGION_NAMES[region][language],
    formatCategory: ({ nameFr, nameEn }) => (language === 'fr' ? nameFr : nameEn),
    formatDate: (timestamp) => formatDate(timestamp, language),
    formatMonth: (timestamp) => formatMonth(timestamp, language),
    formatTime: (timestamp) => formatTime(timestamp, language),
    formatAge: (timestamp) => formatAge(timestamp, t),
  };
}

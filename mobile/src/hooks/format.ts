import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../format/formatters';
import { useLanguage } from './language';

export function useFormat(): Formatters {
  return createFormatters(useLanguage(), useTranslation().t);
}

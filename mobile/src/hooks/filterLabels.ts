import { useTranslation } from 'react-i18next';

import { useFormat } from './format';
import type { SearchState } from './searchRoute';

/** Describes each region, price and recommendation filter that is set. */
export function useFilterLabels({
  region,
  priceMin,
  priceMax,
  recommended,
}: SearchState): string[] {
  const { t } = useTranslation();
  const { formatRegion, formatXaf } = useFormat();
  const labels: string[] = [];
  if (region) labels.push(formatRegion(region));
  if (priceMin) labels.push(t('search.priceFrom', { price: formatXaf(priceMin) }));
  if (typeof priceMax === 'number') {
    labels.push(t('search.priceUpTo', { price: formatXaf(priceMax) }));
  }
  if (recommended) labels.push(t('common.recommended'));
  return labels;
}

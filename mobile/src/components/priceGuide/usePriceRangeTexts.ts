import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import type { PriceRange } from '../../hooks/priceGuide';

export function usePriceRangeTexts(range: PriceRange): { rangeText: string; sourceText: string } {
  const { t } = useTranslation();
  const { formatInteger, formatXaf, formatRegion } = useFormat();
  return {
    rangeText: t('search.guideRange', {
      low: formatInteger(range.lowXaf),
      high: formatXaf(range.highXaf),
    }),
    sourceText: t('search.guideSource', {
      sellers: formatInteger(range.sellerCount),
      area: range.region ? formatRegion(range.region) : t('search.allCameroon'),
    }),
  };
}

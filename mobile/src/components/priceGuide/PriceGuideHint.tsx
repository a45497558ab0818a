import type { Region } from '@luumo/contract/regions';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useFormat } from '../../hooks/format';
import { usePriceRange, type PriceRange } from '../../hooks/priceGuide';
import { Callout } from '../kit/Callout';
import { usePriceRangeTexts } from './usePriceRangeTexts';

const TYPING_DEBOUNCE_MS = 700;
const UNLIKELY_PRICE_FACTOR = 10;

interface PriceProps {
  unit: string;
  priceXaf?: number;
}

/** True for any price of the usual range with a zero added or dropped, and beyond. */
function isPriceUnlikely(priceXaf: number, { lowXaf, highXaf }: PriceRange): boolean {
  if (priceXaf > highXaf) return priceXaf >= lowXaf * UNLIKELY_PRICE_FACTOR;
  return priceXaf < lowXaf && priceXaf <= highXaf / UNLIKELY_PRICE_FACTOR;
}

function RangeCallout({ range, unit, priceXaf }: PriceProps & { range: PriceRange }): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  const { rangeText, sourceText } = usePriceRangeTexts(range);
  const median = formatXaf(range.medianXaf);
  if (priceXaf !== undefined && isPriceUnlikely(priceXaf, range)) {
    return (
      <Callout
        tone="warning"
        icon={Scale}
        title={t('search.guideQuestion', { price: formatXaf(priceXaf), unit: formatUnit(unit) })}
        text={t('search.guideQuestionBody', { median })}
      />
    );
  }
  return (
    <Callout
      icon={Scale}
      title={t('search.guideHint', { price: median, unit: formatUnit(unit) })}
      text={`${rangeText} ${sourceText}`}
    />
  );
}

export function PriceGuideHint({
  title,
  unit,
  region,
  priceXaf,
}: PriceProps & { title: string; region?: Region }): ReactElement | null {
  const [debouncedTitle] = useDebounce(title, TYPING_DEBOUNCE_MS);
  // Every price looks ten times too low until its last digit is typed.
  const [debouncedPriceXaf] = useDebounce(priceXaf, TYPING_DEBOUNCE_MS);
  const range = usePriceRange(debouncedTitle, unit, region);
  return range ? <RangeCallout range={range} unit={unit} priceXaf={debouncedPriceXaf} /> : null;
}

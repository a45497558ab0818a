import type { Listing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { usePriceRange, type PriceRange } from '../../hooks/priceGuide';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Column, Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { MedianMarker, PriceMarker, PriceScale } from './PriceScale';
import { usePriceRangeTexts } from './usePriceRangeTexts';

interface ComparisonProps {
  range: PriceRange;
  priceXaf: number;
}

function ComparisonBadge({ range, priceXaf }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  if (priceXaf > range.highXaf) return <Badge tone="warning" label={t('search.guideAbove')} />;
  return <Badge label={t(priceXaf < range.lowXaf ? 'search.guideBelow' : 'search.guideWithin')} />;
}

interface LegendEntryProps {
  marker: ReactElement;
  label: string;
  amountXaf: number;
}

function LegendEntry({ marker, label, amountXaf }: LegendEntryProps): ReactElement {
  const { formatXaf } = useFormat();
  return (
    <Row $gap="sm">
      {marker}
      <Column>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{formatXaf(amountXaf)}</Text>
      </Column>
    </Row>
  );
}

function ComparisonCard({ range, priceXaf }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { rangeText, sourceText } = usePriceRangeTexts(range);
  return (
    <Card>
      <Row $gap="sm" $justify="space-between" $wrap>
        <Text variant="heading" role="heading">
          {t('search.guideTitle')}
        </Text>
        <ComparisonBadge range={range} priceXaf={priceXaf} />
      </Row>
      <Text variant="small">{rangeText}</Text>
      <PriceScale range={range} priceXaf={priceXaf} />
      <Row $gap="sm" $justify="space-between" $wrap>
        <LegendEntry
          marker={<PriceMarker />}
          label={t('search.guideThisListing')}
          amountXaf={priceXaf}
        />
        <LegendEntry
          marker={<MedianMarker />}
          label={t('search.guideMedian')}
          amountXaf={range.medianXaf}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {sourceText}
      </Text>
    </Card>
  );
}

export function PriceGuideCard({ listing }: { listing: Listing }): ReactElement | null {
  const range = usePriceRange(listing.title, listing.unit, listing.region);
  return range ? <ComparisonCard range={range} priceXaf={listing.priceXaf} /> : null;
}

import type { ReportedContent } from '@luumo/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { QuoteBox } from './QuoteBox';
import { ReportedPhotos } from './ReportedPhotos';

function ExcerptList({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Column>
      <Text variant="captionStrong" color="textSecondary">
        {title}
      </Text>
      <Text variant="small">{lines.map((line) => `• ${line}`).join('\n')}</Text>
    </Column>
  );
}

interface ReportedContentBoxProps {
  content: ReportedContent;
  maxBodyLines?: number;
}

export function ReportedContentBox({
  content: { title, body, priceXaf, unit, photos, listingTitles, ratingComments },
  maxBodyLines,
}: ReportedContentBoxProps): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  return (
    <QuoteBox>
      {photos.length > 0 && <ReportedPhotos photos={photos} />}
      {title !== null && <Text variant="bodyStrong">{title}</Text>}
      {priceXaf !== null && (
        <Text variant="label" color="accent">
          {formatXaf(priceXaf)}
          {unit !== null && ` / ${formatUnit(unit)}`}
        </Text>
      )}
      {Boolean(body) && (
        <Text variant="small" numberOfLines={maxBodyLines}>
          {body}
        </Text>
      )}
      <ExcerptList title={t('moderation.latestListings')} lines={listingTitles} />
      <ExcerptList title={t('moderation.latestComments')} lines={ratingComments} />
    </QuoteBox>
  );
}

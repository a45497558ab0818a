import type { ReportedContent } from '@luumo/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Column, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { QuoteBox } from './QuoteBox';
import { ReportedPhoto } from './ReportedPhoto';

const Summary = styled(Column)`
  flex-grow: 1;
  flex-basis: 140px;
`;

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
      <Row $gap="sm" $wrap>
        {photos.map((photo, index) => (
          <ReportedPhoto
            key={photo.url}
            photo={photo}
            label={t('moderation.photo', { number: index + 1 })}
          />
        ))}
        <Summary>
          {title !== null && <Text variant="bodyStrong">{title}</Text>}
          {priceXaf !== null && (
            <Text variant="label" color="accent">
              {formatXaf(priceXaf)}
              {unit !== null && ` / ${formatUnit(unit)}`}
            </Text>
          )}
        </Summary>
      </Row>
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

import type { Rating } from '@luumo/contract/sellers';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/kit/Avatar';
import { Card } from '../../components/kit/Card';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { Stars } from '../../components/sellers/Stars';
import { useFormat } from '../../hooks/format';
import { ReportUserButton } from './ReportUserButton';

export function RatingCard({ rating }: { rating: Rating }): ReactElement {
  const { formatDate } = useFormat();
  return (
    <Card>
      <Row $gap="sm">
        <Avatar name={rating.authorName} size={40} />
        <FlexColumn $gap="xs">
          <Text variant="label">{rating.authorName}</Text>
          <Row $gap="sm" $wrap>
            <Stars value={rating.stars} />
            <Text variant="caption" color="textSecondary">
              {formatDate(rating.createdAt)}
            </Text>
          </Row>
        </FlexColumn>
        <ReportUserButton userId={rating.authorUserId} name={rating.authorName} variant="plain" />
      </Row>
      {rating.comment !== '' && <Text>{rating.comment}</Text>}
    </Card>
  );
}

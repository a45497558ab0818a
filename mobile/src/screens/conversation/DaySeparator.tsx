import type { Timestamp } from '@luumo/contract/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Row } from '../../components/kit/Layout';
import { useFormat } from '../../hooks/format';

const DAY_MS = 24 * 60 * 60 * 1000;

function getPastTimestamp(dayCount: number): Timestamp {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

interface DaySeparatorProps {
  timestamp: Timestamp;
  previous: Timestamp | undefined;
}

/** Renders nothing when `previous` falls on the same day. */
export function DaySeparator({ timestamp, previous }: DaySeparatorProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const date = formatDate(timestamp);
  if (previous && formatDate(previous) === date) return null;
  const relativeNames = {
    [formatDate(getPastTimestamp(0))]: t('chat.today'),
    [formatDate(getPastTimestamp(1))]: t('chat.yesterday'),
  };
  return (
    <Row $justify="center" $padding="xs">
      <Badge tone="neutral" label={relativeNames[date] ?? date} />
    </Row>
  );
}

import type { ReportSummary } from '@luumo/contract/moderation';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';

interface ReportLineProps {
  report: ReportSummary;
  maxLines?: number;
}

export function ReportLine({ report: { reason, note }, maxLines }: ReportLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap="sm" $align="flex-start">
      <Icon icon={Flag} size={18} color="danger" />
      <Text variant="small" color="textSecondary" numberOfLines={maxLines}>
        <Text variant="label">{t(`reports.${reason}`)}</Text>
        {note !== null && ` · ${note}`}
      </Text>
    </Row>
  );
}

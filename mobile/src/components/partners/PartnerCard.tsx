import type { Partner } from '@luumo/contract/partners';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';
import { Avatar } from '../kit/Avatar';
import { TouchableCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { FlexColumn, Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import type { TouchableProps } from '../kit/Touchable';

export function PartnerCard({
  partner: { name, logoUrl, businessType, region },
  ...props
}: { partner: Partner } & TouchableProps): ReactElement {
  const { t } = useTranslation();
  const { formatRegion } = useFormat();
  return (
    <TouchableCard $padding="sm" {...props}>
      <Row $gap="sm" $padding="xs">
        <Avatar name={name} imageUri={logoUrl && resolveApiUrl(logoUrl)} />
        <FlexColumn $padding="xs">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="textSecondary">
            {t(`profiles.${businessType ?? 'business'}`)} · {formatRegion(region)}
          </Text>
        </FlexColumn>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </TouchableCard>
  );
}

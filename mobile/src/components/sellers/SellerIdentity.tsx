import type { ProfileSummary } from '@luumo/contract/accounts';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';
import { Avatar } from '../kit/Avatar';
import { FlexColumn, Row } from '../kit/Layout';
import { Text } from '../kit/Text';

interface SellerIdentityProps {
  profile: ProfileSummary & { memberSince?: string };
  isLarge?: boolean;
}

const Container = styled(Row)`
  gap: 12px;
`;

/** Logo, name, business type, region and seniority. `children` end the row. */
export function SellerIdentity({
  profile,
  isLarge = false,
  children,
}: PropsWithChildren<SellerIdentityProps>): ReactElement {
  const { t } = useTranslation();
  const { formatRegion, formatMonth } = useFormat();
  const { name, logoUrl, businessType, region, memberSince } = profile;
  return (
    <Container>
      <Avatar name={name} imageUri={logoUrl && resolveApiUrl(logoUrl)} size={isLarge ? 64 : 48} />
      <FlexColumn>
        <Text variant={isLarge ? 'heading' : 'bodyStrong'} role={isLarge ? 'heading' : undefined}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary">
          {businessType && `${t(`profiles.${businessType}`)} · `}
          {formatRegion(region)}
        </Text>
        {memberSince !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('seller.memberSince', { month: formatMonth(memberSince) })}
          </Text>
        )}
      </FlexColumn>
      {children}
    </Container>
  );
}

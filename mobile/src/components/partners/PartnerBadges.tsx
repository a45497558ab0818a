import type { Listing } from '@luumo/contract/listings';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon } from '../kit/Icon';
import { Column, FlexColumn } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

const BadgeLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: ${({ theme }) => theme.space.xs}px 12px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export function PartnerBadges({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  if (listing.partners.length === 0) return null;
  return (
    <Column $gap="sm">
      {listing.partners.map(({ id, name }) => (
        <BadgeLink key={id} role="link" onPress={() => router.push(`/seller/${id}`)}>
          <Icon icon={BadgeCheck} size={22} />
          <FlexColumn>
            <Text variant="label" color="accent">
              {t('partners.recommendedBy', { name })}
            </Text>
          </FlexColumn>
          <Icon icon={ChevronRight} size={18} />
        </BadgeLink>
      ))}
    </Column>
  );
}

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import { TouchableCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { SellerIdentity } from './SellerIdentity';

/** A card that opens the page of `profile`. */
export function SellerLink({
  profile,
  children,
}: PropsWithChildren<Pick<ComponentProps<typeof SellerIdentity>, 'profile'>>): ReactElement {
  return (
    <TouchableCard role="link" onPress={() => router.push(`/seller/${profile.id}`)}>
      <SellerIdentity profile={profile}>
        <Icon icon={ChevronRight} color="textSecondary" />
      </SellerIdentity>
      {children}
    </TouchableCard>
  );
}

import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/kit/IconButton';

interface TargetLinkProps {
  type: 'listing' | 'profile';
  id: string;
}

export function TargetLink({ type, id }: TargetLinkProps): ReactElement {
  const { t } = useTranslation();
  const isListing = type === 'listing';
  return (
    <IconButton
      role="link"
      icon={ArrowUpRight}
      color="accent"
      label={t(isListing ? 'moderation.openListing' : 'moderation.openProfile')}
      onPress={() => router.push(isListing ? `/ad/${id}` : `/seller/${id}`)}
    />
  );
}

import type { PartnerLinkGroup } from '@luumo/contract/partners';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlinePagedList } from '../../components/InlinePagedList';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { usePartnerLinks } from '../../hooks/partners';
import { PartnerLinkCard } from './PartnerLinkCard';

const EMPTY_ICONS = { sent: Send, incoming: Inbox, recommended: BadgeCheck };

export function PartnerLinkList({ group }: { group: PartnerLinkGroup }): ReactElement {
  const { t } = useTranslation();
  const query = usePartnerLinks(group);
  const isSent = group === 'sent';
  return (
    <InlinePagedList
      query={query}
      renderItem={(link) => <PartnerLinkCard link={link} isSent={isSent} />}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[group]}
          title={t(`partners.${group}EmptyTitle`)}
          body={t(`partners.${group}EmptyBody`)}
        >
          {isSent && (
            <Button
              label={t('partners.choosePartner')}
              onPress={() => router.setParams({ tab: 'find' })}
            />
          )}
        </EmptyState>
      }
    />
  );
}

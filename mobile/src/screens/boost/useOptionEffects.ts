import { computeBoostSchedule } from '@luumo/contract/boosts';
import type { Listing } from '@luumo/contract/listings';
import type { Partner } from '@luumo/contract/partners';
import type { PremiumOption } from '@luumo/contract/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';

/** Says what each of the selected options will do, before anything is paid. */
export function useOptionEffects(
  listing: Listing,
  options: PremiumOption[],
  partner: Partner | undefined,
): Partial<Record<PremiumOption, string>> {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [now] = useState(() => new Date().toISOString());
  const { priority, extension, expiresAt, isExpiryMovedByPriority } = computeBoostSchedule(
    listing,
    options,
    now,
  );
  const priorityKey = isExpiryMovedByPriority ? 'boost.priorityMovesExpiry' : 'boost.priorityUntil';
  return {
    priority: priority && t(priorityKey, { date: formatDate(priority.endsAt) }),
    extend_duration: extension && t('boost.visibleUntil', { date: formatDate(expiresAt) }),
    partner_reco: partner && t('boost.partnerChosen', { name: partner.name }),
  };
}

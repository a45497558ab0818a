import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { useIsOnline } from '../../hooks/connectivity';
import { useUpdatePartnerLink } from '../../hooks/partners';

export function AnswerButtons({ linkId }: { linkId: string }): ReactElement {
  const { t } = useTranslation();
  const answer = useUpdatePartnerLink(linkId);
  const isDisabled = !useIsOnline() || answer.isPending;
  return (
    <>
      <ErrorCallout error={answer.error} />
      <Row $gap="sm" $wrap>
        <Button
          label={t('partners.decline')}
          variant="secondary"
          size="compact"
          isFlexible
          disabled={isDisabled}
          isLoading={answer.isPending && answer.variables.status === 'declined'}
          onPress={() => answer.mutate({ status: 'declined' })}
        />
        <Button
          label={t('partners.accept')}
          icon={Check}
          size="compact"
          isFlexible
          disabled={isDisabled}
          isLoading={answer.isPending && answer.variables.status === 'accepted'}
          onPress={() => answer.mutate({ status: 'accepted' })}
        />
      </Row>
    </>
  );
}

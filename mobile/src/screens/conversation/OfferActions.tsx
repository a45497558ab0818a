import type { Message } from '@luumo/contract/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Column, Row } from '../../components/kit/Layout';
import { useIsOnline } from '../../hooks/connectivity';
import { useUser } from '../../hooks/session';
import { useAnswerOffer } from '../../hooks/thread';

const Actions = styled(Column)`
  margin: ${({ theme }) => `${theme.space.sm}px 0px ${theme.space.xs}px`};
`;

interface OfferActionsProps {
  offer: Message;
  onCounter: () => void;
}

export function OfferActions({ offer, onCounter }: OfferActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const answer = useAnswerOffer(offer);
  if (useUser()?.status !== 'active') return null;

  const pendingAnswer = answer.isPending ? answer.variables : undefined;
  const buttonProps = { size: 'compact', disabled: !isOnline || answer.isPending } as const;
  return (
    <Actions $gap="sm">
      <ErrorCallout error={answer.error} />
      <Button
        {...buttonProps}
        label={t('chat.accept')}
        isLoading={pendingAnswer === 'accepted'}
        onPress={() => answer.mutate('accepted')}
      />
      <Row $gap="sm" $wrap>
        <Button
          {...buttonProps}
          label={t('chat.decline')}
          variant="danger"
          isFlexible
          isLoading={pendingAnswer === 'declined'}
          onPress={() => answer.mutate('declined')}
        />
        <Button
          {...buttonProps}
          label={t('chat.counter')}
          variant="secondary"
          isFlexible
          onPress={onCounter}
        />
      </Row>
    </Actions>
  );
}

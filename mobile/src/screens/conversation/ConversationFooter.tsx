import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnblockButton } from '../../components/chat/UnblockButton';
import { Callout } from '../../components/kit/Callout';
import { useUser } from '../../hooks/session';
import { Composer, type ComposerProps } from './Composer';

/** The composer, or the reason why the user cannot write. */
export function ConversationFooter(props: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { readOnlyReason, counterpart } = props.thread.conversation;
  const reason = useUser()?.status === 'suspended' ? 'account_suspended' : readOnlyReason;
  if (!reason) return <Composer {...props} />;
  return (
    <>
      <Callout icon={Lock} tone="neutral" text={t(`errors.${reason}`)} />
      {counterpart.isBlocked && <UnblockButton userId={counterpart.userId} />}
    </>
  );
}

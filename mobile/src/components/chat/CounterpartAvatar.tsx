import type { Conversation } from '@luumo/contract/chat';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { resolveApiUrl } from '../../services/httpClient';
import { Avatar } from '../kit/Avatar';
import { IconDisc } from '../kit/IconDisc';

interface CounterpartAvatarProps {
  counterpart: Conversation['counterpart'];
  size: number;
}

export function CounterpartAvatar({
  counterpart: { name, logoUrl },
  size,
}: CounterpartAvatarProps): ReactElement {
  if (name === null) return <IconDisc icon={UserRoundX} tone="neutral" size={size} />;
  return <Avatar name={name} imageUri={logoUrl && resolveApiUrl(logoUrl)} size={size} />;
}

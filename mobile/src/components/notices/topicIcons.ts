import type { NoticeTopic } from '@luumo/contract/notices';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

export const TOPIC_ICONS: Record<NoticeTopic, LucideIcon> = {
  messages: MessageCircle,
  payments: Wallet,
  listings: Store,
  partners: Handshake,
  alerts: BellRing,
  account: UserRound,
};

import type { PremiumOption } from '@luumo/contract/pricing';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';

export const OPTION_ICONS: Record<PremiumOption, LucideIcon> = {
  priority: Zap,
  extra_images: Images,
  extend_duration: CalendarPlus,
  partner_reco: BadgeCheck,
};

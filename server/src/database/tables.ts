import type { AccountTables } from './tables/accounts';
import type { ChatTables } from './tables/chat';
import type { DiscoveryTables } from './tables/discovery';
import type { ListingTables } from './tables/listings';
import type { MediaTables } from './tables/media';
import type { ModerationTables } from './tables/moderation';
import type { MoneyTables } from './tables/money';
import type { NoticeTables } from './tables/notices';
import type { SearchTables } from './tables/search';
import type { TrustTables } from './tables/trust';

export interface Tables
  extends
    AccountTables,
    ChatTables,
    DiscoveryTables,
    ListingTables,
    MediaTables,
    ModerationTables,
    MoneyTables,
    NoticeTables,
    SearchTables,
    TrustTables {}

import type { ServerModule } from '../serverModule';
import { accountsModule } from './accounts/module';
import { alertsModule } from './alerts/module';
import { authModule } from './auth/module';
import { bannersModule } from './banners/module';
import { boostsModule } from './boosts/module';
import { chatModule } from './chat/module';
import { contactModule } from './contact/module';
import { creditsModule } from './credits/module';
import { favouritesModule } from './favourites/module';
import { listingsModule } from './listings/module';
import { mediaModule } from './media/module';
import { moderationModule } from './moderation/module';
import { noticesModule } from './notices/module';
import { ordersModule } from './orders/module';
import { partnersModule } from './partners/module';
import { passkeysModule } from './passkeys/module';
import { phoneModule } from './phone/module';
import { priceGuideModule } from './priceGuide/module';
import { privacyModule } from './privacy/module';
import { profilesModule } from './profiles/module';
import { rateLimitsModule } from './rateLimits/module';
import { searchModule } from './search/module';
import { sellersModule } from './sellers/module';
import { sharingModule } from './sharing/module';
import { systemModule } from './system/module';
import { webAppModule } from './webApp/module';

export const MODULES: ServerModule[] = [
  accountsModule,
  alertsModule,
  authModule,
  bannersModule,
  boostsModule,
  chatModule,
  contactModule,
  creditsModule,
  favouritesModule,
  listingsModule,
  mediaModule,
  moderationModule,
  noticesModule,
  ordersModule,
  partnersModule,
  passkeysModule,
  phoneModule,
  priceGuideModule,
  privacyModule,
  profilesModule,
  rateLimitsModule,
  searchModule,
  sellersModule,
  sharingModule,
  systemModule,
  webAppModule,
];

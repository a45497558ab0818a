import type { FailureCode } from '../services/apiErrors';
import { accountErrors } from './errors/accounts';
import { chatErrors } from './errors/chat';
import { coreErrors } from './errors/core';
import { discoveryErrors } from './errors/discovery';
import { listingErrors } from './errors/listings';
import { moderationErrors } from './errors/moderation';
import { moneyErrors } from './errors/money';
import { rateLimitErrors } from './errors/rateLimits';
import { trustErrors } from './errors/trust';
import { account } from './messages/account';
import { alerts } from './messages/alerts';
import { auth } from './messages/auth';
import { banners } from './messages/banners';
import { boost } from './messages/boost';
import { chat } from './messages/chat';
import { common } from './messages/common';
import { credits } from './messages/credits';
import { legal } from './messages/legal';
import { listing } from './messages/listing';
import { moderation } from './messages/moderation';
import { notices } from './messages/notices';
import { partners } from './messages/partners';
import { privacy } from './messages/privacy';
import { profiles } from './messages/profiles';
import { publish } from './messages/publish';
import { reports } from './messages/reports';
import { search } from './messages/search';
import { seller } from './messages/seller';
import { settings } from './messages/settings';
import type { MessageTable } from './messageTable';

const errors: MessageTable<FailureCode> = {
  ...coreErrors,
  ...rateLimitErrors,
  ...accountErrors,
  ...listingErrors,
  ...moneyErrors,
  ...chatErrors,
  ...trustErrors,
  ...moderationErrors,
  ...discoveryErrors,
};

export const MESSAGES = {
  account,
  alerts,
  auth,
  banners,
  boost,
  chat,
  common,
  credits,
  errors,
  legal,
  listing,
  moderation,
  notices,
  partners,
  privacy,
  profiles,
  publish,
  reports,
  search,
  seller,
  settings,
};

import { buildCallbackUrl } from '@luumo/server/modules/orders/callbackUrls';

import { createAccount, generateEmail } from '../../support/accounts';
import { postBanner } from '../../support/banners';
import { agreeOffer, sendOffer, sendPhoto } from '../../support/chat';
import { topUpCredits } from '../../support/credits';
import { LISTING_FIELDS, publishListing } from '../../support/listings';
import {
  createModerator,
  decideTarget,
  findCase,
  getHistory,
  sendReport,
} from '../../support/moderation';
import { createBusinessProfile, createPartner, recommendListing } from '../../support/partners';
import { addPasskey } from '../../support/passkeys';
import { verifyPhone } from '../../support/phones';
import type { TestStack } from '../../support/testStack';

/** Creates one of every resource, so that a request with one bad field reaches its handler. */
export async function createResources(stack: TestStack) {
  const [user, partner, moderator] = await Promise.all([
    createAccount(stack),
    createPartner(stack),
    createModerator(stack),
  ]);
  const phone = await verifyPhone(stack, user);
  await verifyPhone(stack, partner);
  const profile = await createBusinessProfile(user);
  const order = await topUpCredits(stack, user, 'pack_300');
  const banner = await postBanner(user);
  const listing = await publishListing(user);
  const link = await recommendListing(stack, user, listing, partner);
  const { storageKey } = listing.photos[0];
  const otherListing = await publishListing(partner);
  const { id: conversationId } = await agreeOffer(user, partner, otherListing.id);
  const photo = await sendPhoto(user, conversationId);
  const offer = await sendOffer(partner, conversationId);
  await sendReport(partner, 'listing', listing.id);
  await sendReport(partner, 'message', photo.id);
  await decideTarget(moderator, photo.id, 'dismiss');
  const { passkey, authenticator } = await addPasskey(stack, user);
  const { data: savedSearch } = await user.api.post('/saved-searches', { q: 'maïs' });

  return {
    user,
    moderator,
    /** The first entry whose key occurs in the name of an operation gives its `{id}`. */
    pathIds: {
      '/favourites/': otherListing.id,
      '/contact': otherListing.id,
      '/answer': offer.id,
      '/sellers/': partner.profile.id,
      '/partners/': partner.profile.id,
      '/listings/': listing.id,
      '/l/': listing.id,
      '/conversations/': conversationId,
      '/messages/': photo.id,
      '/orders/': order.id,
      '/payment-callbacks/': order.id,
      '/banners/': banner.id,
      '/profiles/': profile.id,
      '/partner-links/': link.id,
      '/passkeys/': passkey.id,
      '/saved-searches/': savedSearch.id,
      '/blocks/': partner.user.id,
      '/cases/': (await findCase(moderator, listing.id)).id,
      '/actions/': (await getHistory(moderator, photo.id))[0].id,
    },
    /** Valid values by field name. A field with an enum takes its first value instead. */
    fieldValues: {
      ...LISTING_FIELDS,
      photos: [storageKey],
      storageKey,
      imageKey: storageKey,
      conversationId,
      listingId: listing.id,
      partnerProfileId: partner.profile.id,
      targetId: otherListing.id,
      secret: buildCallbackUrl(stack.app.context.settings, order.id).split('/').at(-1),
      credential: authenticator.createCredential({ rp: { id: 'localhost' }, challenge: 'AA' }),
      rawId: 'AA',
      response: { clientDataJSON: 'AA', authenticatorData: 'AA', signature: 'AA' },
      email: generateEmail(),
      code: '000000',
      phone,
      payerPhone: phone,
      name: 'Ferme du Noun',
      body: 'Bonjour',
      q: 'maïs',
      token: 'device-token',
      options: ['priority'],
      offerXaf: 12000,
      sequence: 1,
      stars: 5,
    },
    /** Fields that one operation needs besides, or instead of, those above. */
    operationFields: {
      'POST /conversations': { listingId: otherListing.id },
      'GET /listings': { q: 'maïs', lat: 4, lng: 10 },
      'POST /listings': { lat: 4.05, lng: 9.7 },
      'PATCH /listings/{id}': { lat: 4.05, lng: 9.7 },
      'POST /saved-searches': { q: 'riz' },
      'PATCH /partner-links/{id}': { status: 'revoked' },
    },
  };
}

import { createAccount } from '../../support/accounts';
import { createLiveBanner } from '../../support/banners';
import { agreeOffer, answerOffer, sendMessage, sendOffer, sendPhoto } from '../../support/chat';
import { placeOrder } from '../../support/credits';
import { publishListing, uploadPhotos } from '../../support/listings';
import { sendReport } from '../../support/moderation';
import { createPartner, recommendListing } from '../../support/partners';
import { addPasskey } from '../../support/passkeys';
import { verifyPhone } from '../../support/phones';
import { registerPushToken } from '../../support/pushes';
import type { TestStack } from '../../support/testStack';

/** Every text of the owner contains the first marker, and every text of others the second. */
export const OWNER_MARKER = 'zqowner';
export const OTHER_MARKER = 'zqother';
export const OWNER_OFFER_XAF = 98765432;

async function tradeWith(buyer, seller, listing, marker: string) {
  const { id: conversationId } = await agreeOffer(buyer, seller, listing.id);
  await buyer.api.put(`/conversations/${conversationId}/rating`, {
    stars: 4,
    comment: `${marker} rating`,
  });
  await buyer.api.put(`/me/favourites/${listing.id}`, {});
  await buyer.api.get(`/listings/${listing.id}/contact`);
  await sendReport(buyer, 'listing', listing.id, { note: `${marker} note` });
  return sendMessage(buyer, conversationId, `${marker} message`);
}

/** An account that has used every feature, in both directions, with one other user. */
export async function createFullAccount(stack: TestStack) {
  const owner = await createPartner(stack, { name: `${OWNER_MARKER} business` });
  const other = await createPartner(stack, { name: `${OTHER_MARKER} business` });
  await owner.api.patch('/me', { displayName: `${OWNER_MARKER} name` });
  await other.api.patch('/me', { displayName: `${OTHER_MARKER} name` });
  await verifyPhone(stack, owner);
  await verifyPhone(stack, other);
  await addPasskey(stack, owner);
  await registerPushToken(owner, { token: `${OWNER_MARKER}-${owner.user.id}` });
  await owner.api.post('/saved-searches', { q: `${OWNER_MARKER} search` });
  await other.api.post('/saved-searches', { category: 'grains' });

  const [logoKey] = await uploadPhotos(owner, 2);
  await owner.api.patch(`/profiles/${owner.profile.id}`, { logoKey });
  const ownListing = await publishListing(owner, {
    title: `${OWNER_MARKER} title`,
    description: `${OWNER_MARKER} description`,
    unit: `${OWNER_MARKER} unit`,
  });
  const otherListing = await publishListing(other, { title: `${OTHER_MARKER} title` });
  await recommendListing(stack, owner, ownListing, other);
  await recommendListing(stack, other, otherListing, owner);
  await owner.api.post(`/listings/${ownListing.id}/boosts`, { options: ['priority'] });
  await createLiveBanner(stack, owner);
  await placeOrder(owner, { operator: 'mtn', payerPhone: owner.user.phone });

  const ownMessage = await tradeWith(owner, other, otherListing, OWNER_MARKER);
  await tradeWith(other, owner, ownListing, OTHER_MARKER);
  const { conversationId } = ownMessage;
  const offer = await sendOffer(owner, conversationId, OWNER_OFFER_XAF);
  await answerOffer(other, offer.id, 'declined');
  await sendOffer(owner, conversationId, OWNER_OFFER_XAF);
  await sendReport(other, 'message', ownMessage.id);
  await sendReport(other, 'message', (await sendPhoto(owner, conversationId)).id);
  await sendReport(other, 'user', owner.user.id);
  await sendReport(
    owner,
    'message',
    (await sendMessage(other, conversationId, `${OTHER_MARKER} reply`)).id,
  );
  await sendReport(await createAccount(stack), 'user', other.user.id);
  await owner.api.put(`/conversations/${conversationId}/block`, {});
  await stack.waitForJobs();
  return { owner, other, otherListing, conversationId };
}

import { createAccount } from '../../support/accounts';
import { postBanner } from '../../support/banners';
import { agreeOffer, sendOffer, sendPhoto } from '../../support/chat';
import { topUpCredits } from '../../support/credits';
import { publishListing, uploadPhotos } from '../../support/listings';
import { reportListing } from '../../support/moderation';
import { createBusinessProfile, createPartner, recommendListing } from '../../support/partners';
import { verifyPhone } from '../../support/phones';
import type { TestStack } from '../../support/testStack';
import type { RequestFixture } from './operations';

/** Creates an owner, and a request for every route that takes the id of something private. */
export async function createPrivateResources(stack: TestStack) {
  const [owner, seller] = await Promise.all([createAccount(stack), createAccount(stack)]);
  await verifyPhone(stack, owner);
  const profile = await createBusinessProfile(owner);
  const order = await topUpCredits(stack, owner);
  const banner = await postBanner(owner);
  const listing = await publishListing(owner);
  const link = await recommendListing(stack, owner, listing, await createPartner(stack));
  const hiddenListing = await publishListing(owner);
  await reportListing(stack, hiddenListing.id, 3);
  const conversation = await agreeOffer(owner, seller, (await publishListing(seller)).id);
  const offer = await sendOffer(seller, conversation.id);
  const [storageKey] = await uploadPhotos(owner);
  const photo = await sendPhoto(owner, conversation.id, storageKey);

  // The owner may make these requests, in this order.
  const ownerRequests: Record<string, RequestFixture> = {
    'GET /conversations/{id}': { id: conversation.id },
    'GET /conversations/{id}/messages': { id: conversation.id },
    'POST /conversations/{id}/read': { id: conversation.id, body: { sequence: 1 } },
    'PUT /conversations/{id}/rating': { id: conversation.id, body: { stars: 5, comment: '' } },
    'GET /messages/{id}/photo/{variant}': { id: photo.id, variant: 'full.jpg' },
    'POST /messages/{id}/answer': { id: offer.id, body: { status: 'accepted' } },
    'PUT /conversations/{id}/block': { id: conversation.id },
    'GET /orders/{id}': { id: order.id },
    'PATCH /profiles/{id}': { id: profile.id, body: { name: 'Autre nom' } },
    'PATCH /partner-links/{id}': { id: link.id, body: { status: 'revoked' } },
    'POST /banners/{id}/cancellation': { id: banner.id },
    'GET /listings/{id}': { id: hiddenListing.id },
    'PATCH /listings/{id}': { id: listing.id, body: { priceXaf: 9000 } },
    'POST /listings/{id}/boosts': { id: listing.id, body: { options: ['priority'] } },
    'POST /listings/{id}/renewal': { id: listing.id },
    'DELETE /listings/{id}': { id: listing.id },
  };

  // These routes serve public resources only, whoever asks.
  const unpublishedRequests: Record<string, RequestFixture> = {
    'GET /l/{id}': { id: hiddenListing.id },
    'GET /listings/{id}/contact': { id: hiddenListing.id },
    'PUT /me/favourites/{id}': { id: hiddenListing.id },
    'GET /media/{storageKey}/{variant}': { storageKey, variant: 'full.jpg' },
    'PUT /payment-callbacks/{id}/{secret}': { id: order.id },
    'POST /payment-callbacks/{id}/{secret}': { id: order.id },
  };

  return { owner, ownerRequests, allRequests: { ...ownerRequests, ...unpublishedRequests } };
}

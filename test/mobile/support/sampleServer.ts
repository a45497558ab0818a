import { signInByEmail, type Account } from '../../../dev/apiClient';
import { SAMPLE_ACCOUNTS } from '../../../dev/sampleData/accounts';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { startConversation } from '../../support/chat';
import { startTestStack } from '../../support/testStack';

const stack = await startTestStack();
process.once('disconnect', () => stack.close());
await loadSampleData(stack);

async function getFirstItem({ api }: Account, path: string, params = {}) {
  return (await api.get(path, { params })).data.items[0];
}

function getSession({ token, user }: Account) {
  return { token, user };
}

const seller = await signInByEmail(stack, SAMPLE_ACCOUNTS.noun.email);
const buyer = await signInByEmail(stack, SAMPLE_ACCOUNTS.buyer.email);
const moderator = await signInByEmail(stack, SAMPLE_ACCOUNTS.moderator.email);

const { data: ownListings } = await seller.api.get('/me/listings?group=active');
const { id } = ownListings.items.find(({ title }) => title === 'Maïs sec en grains');
const { data: listing } = await seller.api.patch(`/listings/${id}`, { lat: 5.51, lng: 10.63 });

process.send?.(
  JSON.stringify({
    url: stack.url,
    sessions: {
      seller: getSession(seller),
      buyer: getSession(buyer),
      moderator: getSession(moderator),
    },
    ids: {
      listing: listing.id,
      sellerProfile: listing.seller.id,
      conversation: (await startConversation(buyer, listing.id)).id,
      order: (await getFirstItem(seller, '/orders')).id,
      notice: (await getFirstItem(seller, '/notices')).id,
      partner: (await getFirstItem(seller, '/partners', { q: 'Mifi' })).id,
    },
  }),
);

import { fireEvent, screen } from '@testing-library/react-native';

import {
  ids,
  pressButton,
  renderApp,
  routes,
  sessions,
  waitForRequests,
} from './support/renderApp';

const { seller, buyer, moderator } = sessions;
const visitor = undefined;

// Each row: the route file, a text that it shows once loaded, its path and the session.
const ROUTE_CASES = [
  ['(tabs)/index', 'Tomates fraîches du Noun', '/', visitor],
  ['(tabs)/search', 'Maïs sec en grains', '/search?q=mais&region=west', visitor],
  ['(tabs)/publish', 'What are you selling?', '/publish', seller],
  ['(tabs)/chats', 'Mezam Highland Farm (sample)', '/chats', buyer],
  ['(tabs)/account', 'Piment frais', '/account', seller],
  ['(tabs)/account', 'New banner', '/account?tab=banners', seller],
  ['(tabs)/account', 'Extend duration', '/account?tab=credits', seller],
  ['(tabs)/account', 'Paid', '/account?tab=orders', seller],
  ['(tabs)/account', 'Your place at the market', '/account', visitor],
  ['+not-found', 'Not found', '/no/such/screen', visitor],
  ['ad/[id]/boost', 'Reach more buyers', `/ad/${ids.listing}/boost`, seller],
  ['ad/[id]/edit', 'Map point added', `/ad/${ids.listing}/edit`, seller],
  ['ad/[id]/index', /^Recommended by Coopérative de la Mifi/, `/ad/${ids.listing}`, buyer],
  ['chat/[id]', 'Deal agreed', `/chat/${ids.conversation}`, buyer],
  ['l/[id]', /^Récolte de la saison/, `/l/${ids.listing}`, visitor],
  ['legal/[page]', 'What Luumo does', '/legal/terms', visitor],
  ['my/banner', /^Your balance/, '/my/banner', seller],
  ['my/business', 'Business name', '/my/business', seller],
  ['my/favourites', 'Poivre blanc de Penja', '/my/favourites', buyer],
  ['my/notices', /Oignons violets de Maroua/, '/my/notices', buyer],
  ['my/order/[id]', 'Receipt', `/my/order/${ids.order}`, seller],
  ['my/partners/[id]', 'Piment frais', `/my/partners/${ids.partner}`, seller],
  ['my/partners/index', 'Piment frais', '/my/partners?tab=sent', seller],
  ['my/searches', 'tomates', '/my/searches', buyer],
  ['my/top-up', 'Orange Money', '/my/top-up', seller],
  ['seller/[id]', 'Tomates fraîches du Noun', `/seller/${ids.sellerProfile}`, visitor],
  ['settings/blocked', 'You have not blocked anyone', '/settings/blocked', seller],
  ['settings/data', 'Delete my account and data', '/settings/data', seller],
  ['settings/index', 'Sign out', '/settings', seller],
  ['settings/notifications', 'Payments', '/settings/notifications', seller],
  ['settings/phone', 'Verified number', '/settings/phone', seller],
  ['settings/profile', 'Your name', '/settings/profile', seller],
  ['settings/security', 'You have no passkey yet.', '/settings/security', seller],
  ['sign-in', 'Send me a code', '/sign-in', visitor],
  ['staff', 'Tracteur neuf, départ urgent', '/staff', moderator],
] as const;

// Each row: the button, a text of its sheet, the path and the session.
const SHEET_CASES = [
  ['Filters', 'Minimum price', '/search', visitor],
  [/^Town/, 'Bafoussam', '/publish', seller],
  ['Report', 'Fraud', `/ad/${ids.listing}`, buyer],
  ['Mark sold', 'Is it all sold?', `/ad/${ids.listing}`, seller],
  ['Offer price', 'Send offer', `/chat/${ids.conversation}`, buyer],
] as const;

test('every route has a case', () => {
  const routeFiles = routes.keys().filter((file) => !file.endsWith('_layout.tsx'));
  expect(new Set(ROUTE_CASES.map(([route]) => `./${route}.tsx`))).toEqual(new Set(routeFiles));
});

test.each(ROUTE_CASES)('%s shows %s', async (_route, text, path, session) => {
  await renderApp(path, session);
  await screen.findAllByText(text);
  await waitForRequests();
  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test.each(SHEET_CASES)('%s opens a sheet that shows %s', async (name, text, path, session) => {
  await renderApp(path, session);
  await pressButton(name);
  expect(await screen.findByText(text)).toBeVisible();
});

test('a listing’s photo opens full screen', async () => {
  const layoutEvent = { nativeEvent: { layout: { width: 360, height: 270 } } };
  await renderApp(`/ad/${ids.listing}`);
  fireEvent(await screen.findByText('1 / 2'), 'layout', layoutEvent);
  await pressButton('Photo 1 of 2');
  fireEvent(screen.getAllByText('1 / 2').at(-1), 'layout', layoutEvent);
  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

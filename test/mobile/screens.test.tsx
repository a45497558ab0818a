import { screen } from '@testing-library/react-native';

import { renderApp, sampleServer } from './support/renderApp';

test('home', async () => {
  await renderApp('/');
  expect(await screen.findByText('Maïs sec en grains', {}, { timeout: 20000 })).toBeOnTheScreen();
});
test('account', async () => {
  await renderApp('/sign-in');
  await screen.findByText('Send me a code', {}, { timeout: 20000 });
  require('fs').writeFileSync(
    '/tmp/tree.json',
    JSON.stringify(screen.toJSON(), (k, v) => (k.startsWith('_') ? undefined : v)),
  );
});

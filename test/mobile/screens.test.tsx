import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

test('Home shows the sample listings', async () => {
  await renderApp('/');
  expect(await screen.findByText('Maïs sec en grains', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

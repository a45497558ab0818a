/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';

import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'xhr2';

// axios sends through XMLHttpRequest on a phone, and the presets provide none.
globalThis.XMLHttpRequest = XMLHttpRequest;
globalThis.FormData = FormData;

// Node has these and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-haptics');
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

// There is no layout engine here, and a list of height 0 renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 360, height: 800 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 200 }),
  };
});

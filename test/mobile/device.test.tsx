import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { getFixedT } from 'i18next';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { createFormatters } from '../../mobile/src/format/formatters';
import { getFailureCode } from '../../mobile/src/services/apiErrors';
import { generateId } from '../../mobile/src/services/ids';
import { formDraftStore } from '../../mobile/src/services/listingForm/formDrafts';
import { pickPhotos } from '../../mobile/src/services/photos/photoPicker';
import { photoStorage } from '../../mobile/src/services/photos/photoStorage';
import { uploadPhoto } from '../../mobile/src/services/photos/uploadPhoto';
import { saveSession, sessionStore } from '../../mobile/src/services/sessionStore';
import { ids, pressButton, renderApp, sessions } from './support/renderApp';

jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///picked.jpg' }] };

const resizeImage = jest.fn();

function createCacheFile() {
  const file = new File(Paths.cache, `${generateId()}.webp`);
  file.create();
  file.write('image bytes');
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  formDraftStore.setState({ drafts: [] });
  SecureStore.getItemAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockReturnValue({
    resize: resizeImage,
    release: jest.fn(),
    renderAsync: async () => ({
      width: 3000,
      height: 4000,
      release: jest.fn(),
      saveAsync: async () => createCacheFile(),
    }),
  });
});

function emitDeviceEvent(name: string, event?: object) {
  act(() => DeviceEventEmitter.emit(name, event));
}

describe('photos', () => {
  async function takePhoto() {
    await renderApp('/publish');
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    await screen.findByLabelText('Photo 1 of 1');
  }

  test('a camera photo is scaled to 1600 px', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
    await takePhoto();
    expect(resizeImage).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  });

  test('a denied camera falls back to the gallery', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    await takePhoto();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a restart while the camera is open returns to the form with the pending photo', async () => {
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    void pickPhotos('camera', 1, '/publish');
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
    await renderApp('/');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeVisible();
  });
});

describe('uploads', () => {
  const { send } = XMLHttpRequest.prototype;
  let sendSpy, headerSpy;

  beforeEach(() => {
    headerSpy = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');
    // Only the native layer can encode a file by its URI, so the server receives no body.
    sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function () {
      send.call(this);
    });
  });

  afterEach(() => {
    headerSpy.mockRestore();
    sendSpy.mockRestore();
  });

  async function uploadStoredPhoto() {
    const photoId = generateId();
    await photoStorage.savePhoto(photoId, createCacheFile().uri);
    return { photoId, error: await uploadPhoto(photoId).catch((error) => error) };
  }

  test('the form data reaches the network layer with the file as a URI', async () => {
    const { photoId } = await uploadStoredPhoto();
    const [body] = sendSpy.mock.lastCall;
    expect(body.getParts()).toMatchObject([
      { fieldName: 'id', string: photoId },
      { fieldName: 'file', uri: await photoStorage.getUri(photoId), type: 'image/webp' },
    ]);
  });

  test('the content type, which holds the boundary, is left to the network layer', async () => {
    await uploadStoredPhoto();
    const headerNames = headerSpy.mock.calls.map(([name]) => name.toLowerCase());
    expect(headerNames).toContain('accept-language');
    expect(headerNames).not.toContain('content-type');
  });

  test('a refused upload is not reported as a network failure', async () => {
    const { error } = await uploadStoredPhoto();
    expect(getFailureCode(error)).toBe(error.response.data.error.code);
  });
});

describe('secure store', () => {
  /** Leaves the session in storage only, as after a restart. */
  async function storeSession() {
    await saveSession(sessions.seller);
    sessionStore.setState({ session: null });
    const storedItems = new Map(SecureStore.setItemAsync.mock.calls);
    SecureStore.getItemAsync.mockImplementation(async (key) => storedItems.get(key) ?? null);
  }

  test('a stored token opens the app signed in', async () => {
    await storeSession();
    await renderApp('/account');
    expect(await screen.findByText('Piment frais')).toBeVisible();
  });

  test('the token is not written to unencrypted storage', async () => {
    await storeSession();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(sessions.seller.token);
  });

  test('a store that throws opens the app signed out', async () => {
    await storeSession();
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
    await renderApp('/account');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe('location and map', () => {
  test('a denied location asks for the region and town', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await renderApp('/publish');
    await pressButton('Use my position');
    expect(await screen.findByText(/Choose the region and town/)).toBeVisible();
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('without a map key, the place is shown as text and only iOS mounts a map', async () => {
    await renderApp(`/ad/${ids.listing}`);
    expect(await screen.findByText(/^Foumbot · position/)).toBeVisible();
    const expectedMapCount = Platform.OS === 'ios' ? 1 : 0;
    await waitFor(() =>
      expect(screen.UNSAFE_queryAllByType('MapView').length).toBe(expectedMapCount),
    );
  });
});

describe('pushes', () => {
  async function renderWithPushService(path: string) {
    const onMessage = jest.fn(() => jest.fn());
    await renderApp(path, sessions.seller, {
      getPermission: async () => 'blocked',
      unregister: async () => undefined,
      onMessage,
    });
    await waitFor(() => expect(onMessage).toHaveBeenCalled());
    const notice = { id: ids.notice, topic: 'payments', subject: { type: 'order', id: ids.order } };
    const [listener] = onMessage.mock.lastCall;
    return { tapPush: () => act(() => listener({ notice, isTapped: true })) };
  }

  test('a tapped push opens its subject', async () => {
    const { tapPush } = await renderWithPushService('/');
    tapPush();
    expect(await screen.findByText('Receipt')).toBeVisible();
  });

  test('an open sheet does not cover the subject of a tapped push', async () => {
    const { tapPush } = await renderWithPushService('/search');
    await pressButton('Filters');
    await screen.findByText('Minimum price');
    tapPush();
    await screen.findByText('Receipt');
    expect(
      screen.queryByText('Minimum price', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('the back button leads Home after a cold start from a shared link', async () => {
    await renderApp(`/l/${ids.listing}`);
    await screen.findByText(/^Récolte de la saison/);
    emitDeviceEvent('hardwareBackPress');
    expect(await screen.findByText('Latest listings')).toBeVisible();
  });
}

test('the tab bar is hidden while the keyboard is open', async () => {
  await renderApp('/search');
  await screen.findByRole('tab', { name: 'Home' });
  emitDeviceEvent('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
  emitDeviceEvent('keyboardDidHide');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a form that the keyboard shortens scrolls to its focused field', async () => {
  await renderApp('/publish');
  await screen.findByLabelText('Description');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, onSuccess) => onSuccess(0, 900, 300, 100),
  });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 732 });
});

test.each([
  [0, '0 crédit'],
  [2, '2 crédits'],
  [1_000_000, '1 000 000 crédits'],
])('the French plural of %d reads "%s" without the native Intl.PluralRules', (count, expected) => {
  const { formatCredits } = createFormatters('fr', getFixedT('fr'));
  expect(formatCredits(count).replace(/\s/g, ' ')).toBe(expected);
});

import { Directory, File, Paths } from 'expo-file-system';
import { del, get, set } from 'idb-keyval';
import { Platform } from 'react-native';

/** React Native's `FormData` takes a file by its URI, and a browser's takes a `Blob`. */
type FormPart = Blob | { uri: string; name: string; type: string };

/** Keeps compressed photos on the device, by photo id, until they are deleted. */
interface PhotoStorage {
  /** Reads a temporary file of the picker or the manipulator. */
  readBytes(uri: string): Promise<Uint8Array>;
  savePhoto(photoId: string, temporaryUri: string): Promise<void>;
  getUri(photoId: string): Promise<string | undefined>;
  getFormPart(photoId: string): Promise<FormPart | undefined>;
  deletePhoto(photoId: string): Promise<void>;
}

const DIRECTORY_NAME = 'photos';

// iOS moves the document directory when the app is updated, so a URI is never persisted.
function getFile(photoId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${photoId}.webp`);
}

const fileSystemStorage: PhotoStorage = {
  readBytes: (uri) => new File(uri).bytes(),
  async savePhoto(photoId, temporaryUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(temporaryUri).move(getFile(photoId));
  },
  getUri: (photoId) => Promise.resolve(getFile(photoId).uri),
  getFormPart(photoId) {
    const { exists, uri, name } = getFile(photoId);
    return Promise.resolve(exists ? { uri, name, type: 'image/webp' } : undefined);
  },
  deletePhoto(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

const objectUrls = new Map<string, string>();

const indexedDbStorage: PhotoStorage = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  savePhoto: async (photoId, temporaryUri) =>
    set(photoId, await (await fetch(temporaryUri)).blob()),
  async getUri(photoId) {
    const blob = await get<Blob>(photoId);
    if (blob && !objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
    return objectUrls.get(photoId);
  },
  getFormPart: (photoId) => get<Blob>(photoId),
  deletePhoto: (photoId) => del(photoId),
};

export const photoStorage = Platform.OS === 'web' ? indexedDbStorage : fileSystemStorage;

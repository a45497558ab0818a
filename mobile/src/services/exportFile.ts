import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { subscribeToSessionEnd } from './sessionStore';

const FILE_NAME = 'luumo-data.json';
const MIME_TYPE = 'application/json';

async function shareFile(json: string): Promise<void> {
  const file = new File(Paths.cache, FILE_NAME);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
}

function downloadFile(json: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: MIME_TYPE }));
  link.download = FILE_NAME;
  link.click();
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function saveExportFile(json: string): Promise<void> {
  if (Platform.OS === 'web') downloadFile(json);
  else await shareFile(json);
}

// The receiving app may read the file after the share sheet closes, so it stays until sign-out.
subscribeToSessionEnd(() => {
  if (Platform.OS === 'web') return;
  const file = new File(Paths.cache, FILE_NAME);
  if (file.exists) file.delete();
});

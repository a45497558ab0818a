import type { Session } from '@luumo/contract/auth';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesContext } from '../../../mobile/src/contexts/ServicesContext';
import { startI18n } from '../../../mobile/src/i18n/startI18n';
import { setApiUrl } from '../../../mobile/src/services/httpClient';
import { clearQueryCache } from '../../../mobile/src/services/queryPersister';
import { clearSession, saveSession } from '../../../mobile/src/services/sessionStore';

export const sampleServer = JSON.parse(process.env.SAMPLE_SERVER);

setApiUrl(sampleServer.url);
startI18n();
afterEach(clearQueryCache);

/** Mounts the real routes and providers, connected to the sample server. */
export async function renderApp(path: string, session?: Session) {
  await (session ? saveSession(session) : clearSession());
  render(
    <ServicesContext value={{ apiUrl: sampleServer.url }}>
      <ExpoRoot context={getMockContext('mobile/app')} location={path} />
    </ServicesContext>,
  );
}

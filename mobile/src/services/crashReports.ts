import type { ErrorEvent } from '@sentry/react-native';

import { sessionStore } from './sessionStore';

let sentry: Promise<typeof import('@sentry/react-native')> | undefined;

/**
 * Rebuilds an event from an allowlist. The error's message is left out too, since it can quote
 * the value that caused it, such as a chat message.
 */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  const userId = sessionStore.getState().session?.user.id;
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    exception: { values: exceptions },
    user: { id: userId },
  };
}

async function initializeSentry(dsn: string): NonNullable<typeof sentry> {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console lines, taps and URLs. This also reaches the native SDKs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: removePersonalData,
  });
  // Native crashes bypass `beforeSend` and take the user from the scope.
  const updateScopeUser = (): void =>
    Sentry.setUser({ id: sessionStore.getState().session?.user.id });
  sessionStore.subscribe(updateScopeUser);
  updateScopeUser();
  return Sentry;
}

/** The SDK is not even loaded until the server's settings give a DSN. */
export function startCrashReports(dsn: string): void {
  sentry ??= initializeSentry(dsn);
}

export function reportCrash(error: Error): void {
  void sentry?.then(({ captureException }) => captureException(error));
}

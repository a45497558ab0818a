import { useEffect } from 'react';

import { reportCrash, startCrashReports } from '../services/crashReports';
import { useAppConfig } from './referenceData';

/** Starts crash reports once the DSN is known, and then sends `caughtError`, which may precede it. */
export function useCrashReports(caughtError?: Error): void {
  const dsn = useAppConfig().data?.sentryDsn;
  useEffect(() => {
    if (!dsn) return;
    startCrashReports(dsn);
    if (caughtError) reportCrash(caughtError);
  }, [dsn, caughtError]);
}

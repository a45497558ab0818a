import { useEffect } from 'react';

import { startCrashReports } from '../services/crashReports';
import { useAppConfig } from './referenceData';

export function useCrashReports(): void {
  const dsn = useAppConfig().data?.sentryDsn;
  useEffect(() => {
    if (dsn) startCrashReports(dsn);
  }, [dsn]);
}

import type { Report, ReportCreate, Suspension } from '@luumo/contract/reports';

import { httpClient } from './httpClient';

export async function createReport(report: ReportCreate): Promise<Report> {
  return (await httpClient.post<Report>('/reports', report)).data;
}

export async function fetchSuspension(): Promise<Suspension> {
  return (await httpClient.get<Suspension>('/me/suspension')).data;
}

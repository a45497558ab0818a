import type { Page } from '@luumo/contract/common';
import type {
  CaseDecision,
  CaseReport,
  HistoryQuery,
  QueueCounts,
  ReportCase,
  StaffAction,
} from '@luumo/contract/moderation';
import type {
  BannerDecision,
  BusinessesQuery,
  OrderLookupQuery,
  PartnerDecision,
  PendingBanner,
  ReviewedBusiness,
  StaffOrder,
} from '@luumo/contract/staffReviews';

import { httpClient } from './httpClient';

async function fetchPage<Item>(path: string, params: object): Promise<Page<Item>> {
  return (await httpClient.get<Page<Item>>(path, { params })).data;
}

export async function fetchQueueCounts(): Promise<QueueCounts> {
  return (await httpClient.get<QueueCounts>('/moderation/counts')).data;
}

export function fetchOpenCases(cursor?: string): Promise<Page<ReportCase>> {
  return fetchPage('/moderation/reports', { cursor });
}

export function fetchCaseReports(caseId: string, cursor?: string): Promise<Page<CaseReport>> {
  return fetchPage(`/moderation/cases/${caseId}/reports`, { cursor });
}

export function fetchPendingBanners(cursor?: string): Promise<Page<PendingBanner>> {
  return fetchPage('/moderation/banners', { cursor });
}

export function fetchBusinesses(query: BusinessesQuery): Promise<Page<ReviewedBusiness>> {
  return fetchPage('/moderation/partners', query);
}

export function fetchStaffActions(query: HistoryQuery): Promise<Page<StaffAction>> {
  return fetchPage('/moderation/actions', query);
}

export function findOrders(query: OrderLookupQuery): Promise<Page<StaffOrder>> {
  return fetchPage('/moderation/orders', query);
}

export async function decideCase(caseId: string, decision: CaseDecision): Promise<void> {
  await httpClient.post(`/moderation/cases/${caseId}/decision`, decision);
}

export async function decideBanner(bannerId: string, decision: BannerDecision): Promise<void> {
  await httpClient.post(`/moderation/banners/${bannerId}/decision`, decision);
}

export async function decidePartner(profileId: string, decision: PartnerDecision): Promise<void> {
  await httpClient.post(`/moderation/partners/${profileId}/decision`, decision);
}

export async function undoSanction(actionId: string, requestId: string): Promise<void> {
  await httpClient.post(`/moderation/actions/${actionId}/undo`, { id: requestId });
}

export async function checkOrder(orderId: string, requestId: string): Promise<void> {
  await httpClient.post(`/moderation/orders/${orderId}/check`, { id: requestId });
}

import type { AppConfig } from '@luumo/contract/appConfig';
import type { Category } from '@luumo/contract/categories';
import type { Page } from '@luumo/contract/common';

import { httpClient } from './httpClient';

export async function fetchCategories(): Promise<Category[]> {
  return (await httpClient.get<Page<Category>>('/categories')).data.items;
}

export async function fetchAppConfig(): Promise<AppConfig> {
  return (await httpClient.get<AppConfig>('/app-config')).data;
}

import type { AppConfig } from '@luumo/contract/appConfig';
import type { Category } from '@luumo/contract/categories';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAppConfig, fetchCategories } from '../services/referenceData';

const REFERENCE_OPTIONS = { staleTime: 60 * 60 * 1000, meta: { isPinned: true } };

export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({ queryKey: ['categories'], queryFn: fetchCategories, ...REFERENCE_OPTIONS });
}

export function useAppConfig(): UseQueryResult<AppConfig> {
  return useQuery({ queryKey: ['appConfig'], queryFn: fetchAppConfig, ...REFERENCE_OPTIONS });
}

import type { Report, ReportCreate, Suspension } from '@luumo/contract/reports';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createReport, fetchSuspension } from '../services/reports';
import { useUser } from './session';

/** Invalidates nothing: refetching a listing that the report hid would unmount the open sheet. */
export function useCreateReport(): UseMutationResult<Report, Error, ReportCreate> {
  return useMutation({ mutationFn: createReport });
}

export function useSuspension(): UseQueryResult<Suspension> {
  const enabled = useUser()?.status === 'suspended';
  return useQuery({ queryKey: ['me', 'suspension'], queryFn: fetchSuspension, enabled });
}

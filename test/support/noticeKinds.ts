import type { Account } from '../../dev/apiClient';

export async function getNoticesOfKind({ api }: Account, kind: string) {
  const { data } = await api.get('/notices');
  return data.items.filter((notice: { kind: string }) => notice.kind === kind);
}

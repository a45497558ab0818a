export function useNoticeSync(): void {}

import { sql } from 'kysely';

import type { AppContext } from '../../context';

const FLUSH_INTERVAL_MS = 2000;

interface ViewCounter {
  countView(listingId: string): void;
  close(): Promise<void>;
}

/** Batches view counts, so that opening a listing does not wait for a write. */
export function createViewCounter({ database, logger }: AppContext): ViewCounter {
  let pendingCounts = new Map<string, number>();

  async function flushCounts(): Promise<void> {
    if (pendingCounts.size === 0) return;
    const counts = pendingCounts;
    const listingIds = [...counts.keys()];
    pendingCounts = new Map();
    // Waiting for a locked row could deadlock with a request, so its pending views are dropped.
    await sql`
      UPDATE listings SET view_count = view_count + views.count
      FROM unnest(${listingIds}::uuid[], ${[...counts.values()]}::int[]) AS views (id, count)
      WHERE listings.id = views.id AND listings.id IN (
        SELECT id FROM listings WHERE id = ANY(${listingIds}::uuid[]) FOR NO KEY UPDATE SKIP LOCKED
      )
    `
      .execute(database)
      .catch((error: unknown) => {
        logger.warn({ err: error }, 'View counts were not stored');
      });
  }

  const timer = setInterval(() => void flushCounts(), FLUSH_INTERVAL_MS);
  return {
    countView(listingId) {
      pendingCounts.set(listingId, (pendingCounts.get(listingId) ?? 0) + 1);
    },
    close() {
      clearInterval(timer);
      return flushCounts();
    },
  };
}

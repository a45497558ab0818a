import { useRef } from 'react';

import { generateId } from '../services/ids';

/**
 * Returns a function that gives equal `fields` the same client-made id while the component is
 * mounted, so that a manual retry after a lost response is not charged again.
 */
export function useRequestIds(): (fields: object) => string {
  const idsByFields = useRef<Record<string, string>>({});
  return (fields) => (idsByFields.current[JSON.stringify(fields)] ??= generateId());
}

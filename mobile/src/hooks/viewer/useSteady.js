import { useMemo } from 'react';

/** The same object for as long as a JSON value stays equal, however often it is read anew. */
export function useSteady(value) {
  const json = useMemo(() => JSON.stringify(value ?? null), [value]);
  return useMemo(() => JSON.parse(json), [json]);
}

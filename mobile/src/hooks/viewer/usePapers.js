import { useCallback, useMemo, useState } from 'react';
import { useSteady } from './useSteady.js';

/** The stored papers. One whose file cannot be drawn has a `failure` in place of its pages. */
export function usePapers(stored) {
  const steady = useSteady(stored);
  const [failures, setFailures] = useState({});

  const papers = useMemo(
    () =>
      steady.map((paper) => {
        const failure = failures[paper.checksum];
        return failure ? { ...paper, failure, pageSizes: null } : paper;
      }),
    [steady, failures],
  );
  const setFailure = useCallback(
    (checksum, failure) => setFailures((others) => ({ ...others, [checksum]: failure })),
    [],
  );

  return { papers, setFailure };
}

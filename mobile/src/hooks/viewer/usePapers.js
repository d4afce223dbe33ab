import { useCallback, useMemo, useState } from 'react';
import { fileKeyOf } from '../../services/viewer/scene.js';
import { useSteady } from './useSteady.js';

/** The stored papers. One whose file cannot be drawn has a `failure` in place of its pages. */
export function usePapers(stored) {
  const steady = useSteady(stored);
  const [failures, setFailures] = useState({});

  const papers = useMemo(
    () =>
      steady.map((paper) => {
        const failure = failures[fileKeyOf(paper)];
        return failure ? { ...paper, failure, pageSizes: null } : paper;
      }),
    [steady, failures],
  );
  const setFailure = useCallback(
    (fileKey, failure) => setFailures((others) => ({ ...others, [fileKey]: failure })),
    [],
  );

  return { papers, setFailure };
}

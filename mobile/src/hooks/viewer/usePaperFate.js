import { useState } from 'react';
import { fateOf } from '../../services/viewer/papers.js';

/** `{ fate, title }` once a sync has replaced or withdrawn the paper being read, until dismissed. */
export function usePaperFate(paper, papers, isTargetGone) {
  const [read, setRead] = useState(paper);
  const [change, setChange] = useState(isTargetGone ? { fate: 'gone' } : null);

  if (read !== paper) {
    setRead(paper);
    const fate = fateOf(read, papers);
    if (fate) setChange({ fate, title: read.title });
  }

  return { change, dismiss: () => setChange(null) };
}

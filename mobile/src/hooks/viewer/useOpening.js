import { useEffect, useEffectEvent, useState } from 'react';
import { readFact } from '../../db/facts.js';
import { findPaper } from '../../services/viewer/papers.js';
import { topOfPage } from '../../services/viewer/place.js';
import { findPlace } from '../../services/viewer/targets.js';
import { useServices } from '../useRuntime.js';

const readOpening = async (sql, paper, target) => ({
  place: await findPlace(sql, paper, target),
  showsThumbnails: await readFact(sql, 'showsThumbnails'),
});

/**
 * How the viewer opens, or null while that is read: its `place`, the member's last choice of
 * `showsThumbnails`, and `isTargetGone` if the paper that was asked for is no longer there.
 */
export function useOpening(papers, target) {
  const { db, reportProblem } = useServices();
  const [opening, setOpening] = useState(null);
  const wanted = findPaper(papers, target);

  const read = useEffectEvent(() =>
    db.read(readOpening, wanted ?? papers[0], wanted ? target : {}),
  );
  useEffect(() => {
    read().then(setOpening, (error) => {
      reportProblem(error);
      setOpening({ place: null, showsThumbnails: null });
    });
  }, [reportProblem]);

  if (!opening) return null;
  const isStillThere = papers.some(({ key }) => key === opening.place?.paperKey);
  return {
    place: { zoom: 1, sideways: 0, ...(isStillThere ? opening.place : topOfPage(papers[0], 1)) },
    showsThumbnails: opening.showsThumbnails,
    isTargetGone: Boolean(target.documentId) && !wanted,
  };
}

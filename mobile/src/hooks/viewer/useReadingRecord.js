import { useEffect, useEffectEvent } from 'react';
import { saveBookmark } from '../../db/reading.js';
import { contentOf } from '../../services/viewer/scene.js';
import { useServices } from '../useRuntime.js';

/** Where the reader comes to rest, saves the place and marks the paper as seen. */
export function useReadingRecord(scene, isReading) {
  const { db, papers, reportProblem } = useServices();
  const { paper, page } = contentOf(scene, scene.current);
  const { documentId, checksum } = paper;
  const isAtRest = isReading && scene.pace === 'rest';
  const isSeen = isAtRest && paper.pageSizes !== null && !paper.isOutdated;

  const save = useEffectEvent(() => {
    // Signing out closes the database before it closes the viewer.
    if (!paper.pageSizes || !db.isOpen()) return;
    db.write(saveBookmark, documentId, { ...scene.place, page }).catch(reportProblem);
  });

  useEffect(() => {
    if (isAtRest) save();
  }, [isAtRest, scene.place]);

  // The member may leave before the pages have come to rest.
  useEffect(() => (isReading ? () => save() : undefined), [isReading]);

  useEffect(() => {
    if (isSeen) papers.markSeen([documentId]).catch(reportProblem);
  }, [isSeen, documentId, checksum, papers, reportProblem]);
}

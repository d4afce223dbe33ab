import { useState } from 'react';
import { changeTurns } from '../../db/reading.js';
import { topOfPage } from '../../services/viewer/place.js';
import { turnAllLike, turnPage } from '../../services/viewer/turns.js';
import { useServices } from '../useRuntime.js';

/** Rotates the page being read, and then offers to rotate its whole document likewise. */
export function useRotation({ paper, page, controls, showError }) {
  const { db } = useServices();
  const [offeredAt, setOfferedAt] = useState(null);
  const here = `${paper.key}:${page}`;
  if (offeredAt !== null && offeredAt !== here) setOfferedAt(null);

  function rotate(change) {
    controls.goTo(topOfPage(paper, page));
    db.write(changeTurns, paper, (turns) => change(turns, page)).catch(showError);
  }

  return {
    isOffered: offeredAt === here,
    decline: () => setOfferedAt(null),

    rotatePage() {
      rotate(turnPage);
      if (paper.pageSizes.length > 1) setOfferedAt(here);
    },

    rotateDocument() {
      rotate(turnAllLike);
      setOfferedAt(null);
    },
  };
}

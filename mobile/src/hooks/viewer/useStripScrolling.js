import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { firstCellShowing, offsetShowing } from '../../services/viewer/cells.js';
import { thumbnailWishes } from '../../services/viewer/thumbnails.js';
import { useAdapters } from '../useRuntime.js';

const SETTLING_MS = 150;

/** Makes the strip follow the reader, and has the thumbnails in view drawn once all is at rest. */
export function useStripScrolling({ cells, height, scene, liveViews }) {
  const { clock } = useAdapters();
  const { scale: pixelRatio } = useWindowDimensions();
  const { current, pace } = scene;
  const [initialScrollIndex] = useState(() => firstCellShowing(cells, current, height));
  // Null while the strip moves.
  const [restingOffset, setRestingOffset] = useState(() => cells[initialScrollIndex].top);
  const list = useRef(null);
  const offset = useRef(restingOffset);
  const cancelSettling = useRef(null);

  const isRushing = pace === 'fast';
  useEffect(() => {
    const wanted = offsetShowing(cells, current, { offset: offset.current, height });
    if (isRushing || wanted === offset.current) return;
    const isNear = Math.abs(wanted - offset.current) < height;
    list.current.scrollToOffset({ offset: wanted, animated: isNear });
  }, [cells, current, height, isRushing]);

  useEffect(() => {
    const isStripAtRest = restingOffset !== null && pace === 'rest';
    if (!isStripAtRest) return liveViews.want({ isStripAtRest });
    const thumbnails = thumbnailWishes(cells, { offset: restingOffset, height }, pixelRatio);
    return liveViews.want({ isStripAtRest, thumbnails });
  }, [liveViews, cells, restingOffset, pace, height, pixelRatio]);

  useEffect(
    () => () => {
      cancelSettling.current?.();
      liveViews.want({ thumbnails: [] });
    },
    [liveViews],
  );

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setRestingOffset(null);
    cancelSettling.current?.();
    cancelSettling.current = clock.after(SETTLING_MS, () => setRestingOffset(offset.current));
  }

  return { ref: list, initialScrollIndex, onScroll };
}

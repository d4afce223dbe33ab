import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createLiveViews } from '../../services/viewer/liveViews.js';
import { pageWishes } from '../../services/viewer/scene.js';
import { useAdapters, useServices } from '../useRuntime.js';

/** Draws the scene's pages while `isShown`. Otherwise no view and no plain copy is left. */
export function useLiveViews({ scene, isShown, setFailure }) {
  const { clock } = useAdapters();
  const { papers, reportProblem } = useServices();
  const { scale: pixelRatio } = useWindowDimensions();
  const [liveViews] = useState(() =>
    createLiveViews({
      clock,
      openFile: (checksum) => papers.open(checksum),
      onFailure: (fileKey, error) => setFailure(fileKey, { error }),
    }),
  );

  useEffect(() => {
    if (!isShown) return undefined;
    return () => {
      liveViews.clear();
      papers.closeAll().catch(reportProblem);
    };
  }, [isShown, liveViews, papers, reportProblem]);

  useEffect(() => {
    if (isShown) liveViews.want({ pages: pageWishes(scene, pixelRatio), pace: scene.pace });
  }, [isShown, liveViews, scene, pixelRatio]);

  return liveViews;
}

import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { layOut } from '../../services/viewer/layout.js';
import { contentOf } from '../../services/viewer/scene.js';
import { useLayout } from '../useLayout.js';
import { useCamera } from './useCamera.js';
import { useKeepAwake } from './useKeepAwake.js';
import { useLiveViews } from './useLiveViews.js';
import { usePapers } from './usePapers.js';
import { useReadingRecord } from './useReadingRecord.js';
import { useScene } from './useScene.js';

/** Reading the papers in a frame: what is in view, the `paper` and `page` being read, the controls. */
export function useReader({ stored, frame, firstPlace }) {
  const { viewport, isMeasured } = frame;
  const { textScale } = useLayout();
  // The system can end an app that is away without warning, so it must leave no plain copy.
  const isHidden = useSelector(({ lock }) => lock.isLocked || lock.isAway);
  const isReading = useIsFocused() && !isHidden;
  const [error, showError] = useState(null);

  const { papers, setFailure } = usePapers(stored);
  const layout = useMemo(() => layOut(papers, viewport, textScale), [papers, viewport, textScale]);
  const { camera, controls } = useCamera(layout, firstPlace);
  const scene = useScene({ camera, papers, layout, firstPlace });

  // The first layout guesses the viewport. No page is drawn until the measured one is in use.
  const [isLaidOut, setIsLaidOut] = useState(false);
  if (!isLaidOut && isMeasured && scene.layout === layout) setIsLaidOut(true);
  const isShown = isReading && isLaidOut;

  const liveViews = useLiveViews({ scene, isShown, setFailure });
  useReadingRecord(scene, isReading);
  useKeepAwake(isReading);

  return {
    ...contentOf(scene, scene.current),
    scene,
    camera,
    controls,
    liveViews,
    isReading,
    isShown,
    setFailure,
    error,
    showError,
  };
}

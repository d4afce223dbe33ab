import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { successorOf } from '../../services/viewer/papers.js';
import { positionAt, rowOfPlace, topOfPage } from '../../services/viewer/place.js';
import { visibleRows } from '../../services/viewer/position.js';
import { contentOf } from '../../services/viewer/scene.js';
import { changeLayout, currentPlace, positionOf } from './camera.js';
import { paceOf, usePace } from './usePace.js';

const NEWSWORTHY = ['layoutId', 'first', 'last', 'current', 'pace'];

function sightOf(layout, position, place, pace) {
  'worklet';
  const { first, last } = visibleRows(layout, position);
  return { layoutId: layout.id, first, last, current: rowOfPlace(layout, place), place, pace };
}

function fallbackFor(scene, papers) {
  const { paper } = contentOf(scene, scene.current);
  const successor = successorOf(paper, scene.papers, papers);
  const hasOnlyMoved = successor.documentId === paper.documentId;
  return hasOnlyMoved ? { paperKey: successor.key } : topOfPage(successor, 1);
}

/**
 * Hands each new layout to the camera, and gives the scene (see scene.js). It changes only when
 * other rows come into view or the pace changes, never with each frame.
 */
export function useScene({ camera, papers, layout, firstPlace }) {
  const [scene, setScene] = useState(() => ({
    papers,
    layout,
    ...sightOf(layout, positionAt(layout, firstPlace), firstPlace, 'rest'),
  }));
  const findFallback = useEffectEvent(() => fallbackFor(scene, papers));

  useEffect(() => {
    scheduleOnUI(changeLayout, camera, layout, findFallback());
  }, [camera, layout]);

  usePace(camera);

  // Row numbers mean something only in their own layout, so the two reach React together.
  const layoutId = layout.id;
  const show = useCallback((sight) => setScene({ papers, layout, ...sight }), [papers, layout]);
  useAnimatedReaction(
    () => {
      const shown = camera.layout.get();
      if (shown.id !== layoutId) return null;
      return sightOf(shown, positionOf(camera), currentPlace(camera), paceOf(camera));
    },
    (sight, before) => {
      if (sight && NEWSWORTHY.some((name) => sight[name] !== before?.[name])) {
        scheduleOnRN(show, sight);
      }
    },
  );

  return scene;
}

import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { positionAt } from '../../services/viewer/place.js';
import { aimAt, fitPage, fitWidth, stepPage, toggleZoom, zoomBy } from './camera.js';

const ZOOM_STEP = 1.5;

const controlsOf = (camera) => ({
  goTo: (place) => scheduleOnUI(aimAt, camera, place, false),
  stepPage: (direction) => scheduleOnUI(stepPage, camera, direction),
  zoomIn: () => scheduleOnUI(zoomBy, camera, ZOOM_STEP),
  zoomOut: () => scheduleOnUI(zoomBy, camera, 1 / ZOOM_STEP),
  toggleZoom: (point) => scheduleOnUI(toggleZoom, camera, point),
  fitWidth: () => scheduleOnUI(fitWidth, camera),
  fitPage: () => scheduleOnUI(fitPage, camera),
});

/** The shared values that hold the reader's position, and the controls that React has over it. */
export function useCamera(firstLayout, firstPlace) {
  const [start] = useState(() => positionAt(firstLayout, firstPlace));
  const layout = useSharedValue(firstLayout);
  const aim = useSharedValue(firstPlace);
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const zoom = useSharedValue(start.zoom);
  // Each is above 0 while the pages move, or move fast, and for a moment after.
  const motion = useSharedValue(0);
  const rush = useSharedValue(0);

  return useMemo(() => {
    const camera = { layout, aim, x, y, zoom, motion, rush };
    return { camera, controls: controlsOf(camera) };
  }, [layout, aim, x, y, zoom, motion, rush]);
}

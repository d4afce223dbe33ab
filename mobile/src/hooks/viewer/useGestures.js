import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { pointOnPage } from '../../services/viewer/position.js';
import { isPage, rowOf } from '../../services/viewer/rows.js';
import { spotUnder } from '../../services/viewer/taps.js';
import { coast, dragBy, pinchBy, positionOf, stopCoasting } from './camera.js';

// How far a finger may slip, and how long it may stay, in a tap.
const TAP_SLIP = 12;
const TAP_MS = 500;
const DOUBLE_TAP_SLIP = 40;
const DOUBLE_TAP_PAUSE_MS = 300;

function spotOf(camera, touch) {
  'worklet';
  return spotUnder(camera.layout.get(), positionOf(camera), touch);
}

function beginStroke(camera, touch) {
  'worklet';
  const spot = spotOf(camera, touch);
  if (!spot?.isOnPage) return null;
  const { paperKey, page, point, fingertip } = spot;
  return { paperKey, page, fingertip, from: point, to: null };
}

/** A second finger ends the stroke, and the two move the pages. */
function continueStroke(camera, stroke, touch) {
  'worklet';
  const layout = camera.layout.get();
  const row = rowOf(layout, stroke);
  if (touch.numberOfPointers !== 1 || !isPage(layout, row)) return null;
  return { ...stroke, to: pointOnPage(layout, positionOf(camera), row, touch) };
}

function panGesture({ camera, stroke, isHighlighting, tell }) {
  return Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin((event) => {
      stopCoasting(camera);
      stroke.set(isHighlighting ? beginStroke(camera, event) : null);
      if (stroke.get()) scheduleOnRN(tell, 'onStrokeBegin', stroke.get());
    })
    .onChange((event) => {
      if (stroke.get()) stroke.set(continueStroke(camera, stroke.get(), event));
      else dragBy(camera, event);
    })
    .onEnd((event, isLifted) => {
      if (!isLifted) return;
      if (!stroke.get()) coast(camera, event);
      else if (stroke.get().to) scheduleOnRN(tell, 'onStrokeEnd', stroke.get());
    })
    .onFinalize(() => stroke.set(null));
}

function pinchGesture({ camera, stroke }) {
  return Gesture.Pinch()
    .withTestId('pinch')
    .onStart(() => stroke.set(null))
    .onChange((event) => pinchBy(camera, event));
}

function tapGesture({ camera, tell }, listener) {
  return Gesture.Tap()
    .maxDuration(TAP_MS)
    .onTouchesDown((event, gesture) => {
      // A touch that stops a fling means no more than that. One on a notice belongs to its buttons.
      const isCoasting = camera.motion.get() > 0 && !camera.aim.get();
      const isOverPage = event.numberOfTouches === 1 && spotOf(camera, event.changedTouches[0]);
      if (isCoasting || !isOverPage) gesture.fail();
    })
    .onEnd((event, isLifted) => {
      const spot = isLifted ? spotOf(camera, event) : null;
      if (spot) scheduleOnRN(tell, listener, spot);
    });
}

/** Listeners change with each render. Through a relay, the gestures on the UI thread need not. */
function createRelay() {
  let latest = null;
  return {
    tell: (listener, detail) => latest[listener](detail),
    connect(listeners) {
      latest = listeners;
    },
  };
}

/**
 * The gestures over the pages. One finger moves them, or draws the `stroke` of a highlight.
 * `listeners` has `onTap`, `onDoubleTap`, `onStrokeBegin` and `onStrokeEnd`.
 */
export function useGestures({ camera, stroke, isHighlighting, listeners }) {
  const [{ tell, connect }] = useState(createRelay);
  useLayoutEffect(() => connect(listeners));

  return useMemo(() => {
    const parts = { camera, stroke, isHighlighting, tell };
    // A tap does not wait to see whether it is half of a double tap, so pages turn at once.
    return Gesture.Simultaneous(
      panGesture(parts),
      pinchGesture(parts),
      tapGesture(parts, 'onTap').withTestId('tap').maxDistance(TAP_SLIP),
      tapGesture(parts, 'onDoubleTap')
        .withTestId('double-tap')
        .numberOfTaps(2)
        .maxDistance(DOUBLE_TAP_SLIP)
        .maxDelay(DOUBLE_TAP_PAUSE_MS),
    );
  }, [camera, stroke, isHighlighting, tell]);
}

// What moves the pages. All of it runs on the UI thread, on the shared values of useCamera.
// `aim` is the place that a button or a link has asked for. Until a finger moves the pages it is
// the reader's place, so turning the tablet there and back returns to exactly the same spot.
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { placeOf, positionAt, rowOfPlace } from '../../services/viewer/place.js';
import {
  limitsAt,
  withinLimits,
  zoomAround,
  zoomToFitPage,
  zoomToFitWidth,
} from '../../services/viewer/position.js';
import { addressOf, neighbourOf, rowOf } from '../../services/viewer/rows.js';

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_ZOOM = 2.5;
// A zoom within this share of fitting the width counts as fitting it.
const FIT_TOLERANCE = 0.1;

export function positionOf(camera) {
  'worklet';
  return { x: camera.x.get(), y: camera.y.get(), zoom: camera.zoom.get() };
}

export function currentPlace(camera) {
  'worklet';
  return camera.aim.get() ?? placeOf(camera.layout.get(), positionOf(camera));
}

function currentRow(camera) {
  'worklet';
  return rowOfPlace(camera.layout.get(), currentPlace(camera));
}

function moveTo(camera, position, glides) {
  'worklet';
  for (const axis of ['x', 'y', 'zoom']) {
    camera[axis].set(glides ? withTiming(position[axis], GLIDE) : position[axis]);
  }
}

/** Goes to a place. What `changes` leaves out, such as the zoom, stays as it is. */
export function aimAt(camera, changes, glides) {
  'worklet';
  const place = { ...currentPlace(camera), ...changes };
  if (rowOf(camera.layout.get(), place) < 0) return;
  camera.aim.set(place);
  moveTo(camera, positionAt(camera.layout.get(), place), glides);
}

/** Takes a new layout and keeps the place, or goes to `fallback` if its paper is gone. */
export function changeLayout(camera, layout, fallback) {
  'worklet';
  const kept = currentPlace(camera);
  const place = rowOf(layout, kept) < 0 ? { ...kept, ...fallback } : kept;
  const before = positionOf(camera);
  const after = positionAt(layout, place);
  const hasMoved = Math.hypot(after.x - before.x, after.y - before.y) > 0.01;
  const hasShrunk = limitsAt(layout, after.zoom).y < limitsAt(camera.layout.get(), after.zoom).y;
  camera.layout.set(layout);
  // A paper that arrives further down need not stop a fling.
  if (!hasMoved && !hasShrunk && after.zoom === before.zoom && place === kept) return;
  camera.aim.set(place);
  moveTo(camera, after, false);
}

export function stepPage(camera, direction) {
  'worklet';
  const layout = camera.layout.get();
  const row = neighbourOf(layout, currentRow(camera), direction);
  if (row === currentRow(camera)) return;
  aimAt(camera, { ...addressOf(layout, row), fraction: 0, screenShare: 0 }, true);
}

function glideAround(camera, point, factor) {
  'worklet';
  const layout = camera.layout.get();
  const from = positionAt(layout, currentPlace(camera));
  aimAt(camera, placeOf(layout, zoomAround(layout, from, point, factor)), true);
}

export function zoomBy(camera, factor) {
  'worklet';
  const { left, top, width, height } = camera.layout.get().viewport;
  glideAround(camera, { x: left + width / 2, y: top + height / 2 }, factor);
}

/** Zooms in from a page that fits the width, and back to that from any other zoom. */
export function toggleZoom(camera, point) {
  'worklet';
  const toFit = zoomToFitWidth(camera.layout.get(), currentRow(camera)) / camera.zoom.get();
  glideAround(camera, point, Math.abs(toFit - 1) < FIT_TOLERANCE ? DOUBLE_TAP_ZOOM : toFit);
}

export function fitWidth(camera) {
  'worklet';
  aimAt(
    camera,
    { zoom: zoomToFitWidth(camera.layout.get(), currentRow(camera)), sideways: 0 },
    true,
  );
}

export function fitPage(camera) {
  'worklet';
  const layout = camera.layout.get();
  const row = currentRow(camera);
  const zoom = zoomToFitPage(layout, row);
  aimAt(
    camera,
    { ...addressOf(layout, row), fraction: 0, screenShare: 0, sideways: 0, zoom },
    true,
  );
}

export function dragBy(camera, { changeX, changeY }) {
  'worklet';
  const { x, y, zoom } = positionOf(camera);
  camera.aim.set(null);
  moveTo(
    camera,
    withinLimits(camera.layout.get(), { x: x - changeX, y: y - changeY, zoom }),
    false,
  );
}

export function pinchBy(camera, { focalX, focalY, scaleChange }) {
  'worklet';
  const focus = { x: focalX, y: focalY };
  camera.aim.set(null);
  moveTo(camera, zoomAround(camera.layout.get(), positionOf(camera), focus, scaleChange), false);
}

export function coast(camera, { velocityX, velocityY }) {
  'worklet';
  const limits = limitsAt(camera.layout.get(), camera.zoom.get());
  // The system's own lists keep their momentum when motion is reduced.
  const reduceMotion = ReduceMotion.Never;
  camera.aim.set(null);
  camera.x.set(withDecay({ velocity: -velocityX, clamp: [-limits.x, limits.x], reduceMotion }));
  camera.y.set(withDecay({ velocity: -velocityY, clamp: [0, limits.y], reduceMotion }));
}

/** A glide goes on, so that quick taps on the edge turn one page each. */
export function stopCoasting(camera) {
  'worklet';
  if (camera.aim.get()) return;
  cancelAnimation(camera.x);
  cancelAnimation(camera.y);
}

// Drives the viewer under the iOS and Android presets, where nothing is laid out or touched by
// itself. Points are `{ x, y }` in the window.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { showApp, tap, typeInto } from './showApp.js';

/** Drawings and marks are hidden from screen readers, so queries for them need this option. */
export const HIDDEN_TOO = { includeHiddenElements: true };
export const BAR_HEIGHT = 64;

/** Gives the viewer its size. Until then it shows its bars but no pages. */
export async function layOutViewer({ width = 1180, height = 820 } = {}) {
  const layout = { x: 0, y: BAR_HEIGHT, width, height: height - 2 * BAR_HEIGHT };
  const body = await screen.findByTestId('viewer-body');
  act(() => body.props.onLayout({ nativeEvent: { layout } }));
}

/** Shows the app with the viewer open, on the parameters of its route. */
export async function showViewer(tablet, params, size) {
  showApp(tablet, { location: `/viewer?${new URLSearchParams(params)}` });
  await layOutViewer(size);
}

const sheetOf = (documentId, page) => screen.getByTestId(`sheet:${documentId}:${page}`, HIDDEN_TOO);

/** What has this test id on a page: page-view, highlight, note-pin or search-match. */
export const findOnPage = (testId, documentId, page) =>
  waitFor(() => within(sheetOf(documentId, page)).getAllByTestId(testId, HIDDEN_TOO));

/** Where a point of a page, from 0 to 1, is in the window, going by the sheet's own transform. */
export function pointOf(documentId, page, { x, y }) {
  const { width, height, transform } = getAnimatedStyle(sheetOf(documentId, page));
  const { translateX, translateY, rotate, scale } = Object.assign({}, ...transform);
  const angle = (parseFloat(rotate) * Math.PI) / 180;
  const across = (x - 0.5) * width * scale;
  const down = (y - 0.5) * height * scale;
  return {
    x: Math.round(translateX + width / 2 + across * Math.cos(angle) - down * Math.sin(angle)),
    y: Math.round(translateY + height / 2 + across * Math.sin(angle) + down * Math.cos(angle)),
  };
}

const fireGesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

export const tapAt = (point) => fireGesture('tap', [point, point]);
export const doubleTapAt = (point) => fireGesture('double-tap', [point, point]);

/** `touch` may add `velocityY` or `numberOfPointers`. */
export function drag(from, to, touch = {}) {
  const start = { ...from, translationX: 0, translationY: 0 };
  const end = { ...to, translationX: to.x - from.x, translationY: to.y - from.y, velocityX: 0 };
  return fireGesture('pan', [start, { ...end, ...touch }]);
}

export const pinch = ({ x, y }, scale) =>
  fireGesture(
    'pinch',
    [1, scale].map((spread) => ({ focalX: x, focalY: y, scale: spread })),
  );

/** Highlights from one point of a page to another: by default, the first line that makePdf writes. */
export async function highlight(
  documentId,
  page,
  from = { x: 0.1, y: 0.065 },
  to = { x: 0.2, y: 0.065 },
) {
  await findOnPage('page-view', documentId, page);
  fireEvent.press(screen.getByLabelText('Highlight'));
  await screen.findByText(/Drag over the text/);
  await drag(pointOf(documentId, page, from), pointOf(documentId, page, to));
  await findOnPage('highlight', documentId, page);
  fireEvent.press(screen.getByLabelText('Highlight'));
}

/** Writes a margin note on the page being read. The panel then lists the notes. */
export async function writeMarginNote(text) {
  fireEvent.press(await screen.findByLabelText('Margin note'));
  await typeInto('Note text', text);
  await tap('Done');
  await screen.findByText(text);
}

import { quoteOf, snapStroke } from './highlights.js';

const fingertip = { w: 0.05, h: 0.04 };
const line = (start, end, y, w = 0.8) => ({ start, end, x: 0.1, y, w, h: 0.022 });
const PAGE = {
  text: 'The footbridge is closed. It reopens in May.',
  lines: [line(0, 8, 0.1), line(8, 25, 0.12, 0.2), line(26, 44, 0.14)],
};

const snap = ([x, y], [toX, toY], lines = PAGE.lines) =>
  snapStroke({ from: { x, y }, to: { x: toX, y: toY }, fingertip }, lines);
const closeTo = (box) =>
  Object.fromEntries(Object.entries(box).map(([name, value]) => [name, expect.closeTo(value, 5)]));

test('a stroke along part of a line highlights the whole line', () => {
  expect(snap([0.3, 0.15], [0.5, 0.152])).toEqual(closeTo({ x: 0.1, y: 0.14, w: 0.8, h: 0.022 }));
});

test('a stroke that grazes the next line leaves it out', () => {
  expect(quoteOf(PAGE, snap([0.15, 0.11], [0.5, 0.123]))).toBe('The foot');
});

test('underlining a line highlights it', () => {
  expect(quoteOf(PAGE, snap([0.2, 0.165], [0.6, 0.165]))).toBe('It reopens in May.');
});

test('the quote holds a short line that the stroke passed by, and a split word whole', () => {
  expect(quoteOf(PAGE, snap([0.8, 0.15], [0.8, 0.11]))).toBe(PAGE.text);
});

test('on a scan the highlight is as it was drawn, up to the edge of the page', () => {
  const box = snap([0.6, 0.5], [1.3, 0.3], []);
  expect(box).toEqual(closeTo({ x: 0.6, y: 0.3, w: 0.4, h: 0.2 }));
  expect(quoteOf({ text: '', lines: [] }, box)).toBeNull();
});

test('a level stroke on a scan leaves a band that can be seen', () => {
  expect(snap([0.2, 0.5], [0.6, 0.5], []).h).toBeCloseTo(0.016);
});

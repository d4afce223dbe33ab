import {
  A3_LANDSCAPE,
  A4,
  paperOf,
  reportOf,
  VIEWPORT,
} from '@margenda/dev/testing/viewerPapers.js';
import fc from 'fast-check';
import { centreOf } from './boxes.js';
import { LARGEST_PIXELS, MAX_PAGE_VIEWS, MAX_THUMBNAIL_VIEWS } from './budget.js';
import { offsetShowing } from './cells.js';
import { layOut } from './layout.js';
import { placeOf, placeOfBox, positionAt, topOfPage } from './place.js';
import {
  boxOnScreen,
  frameOf,
  limitsAt,
  mainRow,
  pointOnPage,
  rowUnder,
  visibleRows,
  zoomAround,
  zoomToFitPage,
} from './position.js';
import { isPage, neighbourOf, rowOf } from './rows.js';
import { pageWishes, rangeOf } from './scene.js';
import { layOutStrip, thumbnailWishes } from './thumbnails.js';

const MIDDLE = { x: 664, y: 410 };
const TOP = { x: 0, y: 0, zoom: 1 };

const lay = (...papers) => layOut(papers, VIEWPORT, 1);
const positionFor = (layout, place) => positionAt(layout, { zoom: 1, sideways: 0, ...place });
const always = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 200 });

const between = (min, max) => fc.integer({ min, max });
const anyShare = between(0, 1000).map((thousandths) => thousandths / 1000);
const anyViewport = fc.record({
  left: between(0, 200),
  top: between(0, 100),
  width: between(240, 1400),
  height: between(240, 1400),
});
const anyPaper = fc
  .tuple(
    fc.array(fc.tuple(between(50, 4000), between(50, 4000)), { minLength: 1, maxLength: 20 }),
    between(0, 3),
  )
  .map(([pageSizes, all]) => paperOf('a', pageSizes, { turns: { all, pages: {} } }));

describe('the layout', () => {
  test('a landscape A3 table in an A4 report is drawn whole, at its own shape', () => {
    const table = frameOf(lay(paperOf('a', [A4, A3_LANDSCAPE, A4])), TOP, 2);
    expect(table.width / table.height).toBeCloseTo(1191 / 842);
    expect(table.left).toBeGreaterThan(VIEWPORT.left);
    expect(table.left + table.width).toBeLessThan(VIEWPORT.left + VIEWPORT.width);
  });

  test('a rotated page takes its turned shape, and its neighbour keeps its own', () => {
    const layout = lay(reportOf('a', 2, { turns: { all: 0, pages: { 1: 1 } } }));
    const [turned, upright] = [1, 2].map((row) => frameOf(layout, TOP, row));
    expect(turned.width / turned.height).toBeCloseTo(842 / 595);
    expect(upright.width / upright.height).toBeCloseTo(595 / 842);
  });

  test('turning the page skips the divider between two papers', () => {
    const layout = lay(reportOf('a', 1), reportOf('b', 1));
    expect(neighbourOf(layout, 1, 1)).toBe(rowOf(layout, { paperKey: 'b', page: 1 }));
  });

  test('any page can be fitted whole', () => {
    always(anyPaper, anyViewport, (paper, viewport) => {
      const layout = layOut([paper], viewport, 1);
      const position = positionFor(layout, {
        ...topOfPage(paper, 1),
        zoom: zoomToFitPage(layout, 1),
      });
      const { width, height } = frameOf(layout, position, 1);
      return width <= viewport.width && height <= viewport.height;
    });
  });

  test('scrolling to the end reaches the last page, however short it is', () => {
    always(anyPaper, anyViewport, (paper, viewport) => {
      const layout = layOut([paper], viewport, 1);
      return mainRow(layout, { ...TOP, y: limitsAt(layout, 1).y }) === layout.rowCount - 1;
    });
  });
});

describe('zoom', () => {
  test('the words between the fingers stay between them', () => {
    const layout = lay(reportOf('a', 2000));
    const before = positionFor(layout, topOfPage(paperOf('a'), 1990));
    const fingers = { x: 400, y: 500 };
    const row = rowUnder(layout, before, fingers);
    const { x, y } = pointOnPage(layout, before, row, fingers);
    const after = zoomAround(layout, before, fingers, 3);
    expect(pointOnPage(layout, after, row, fingers)).toEqual({
      x: expect.closeTo(x, 6),
      y: expect.closeTo(y, 6),
    });
  });

  test.each([
    ['a report', A4, 4],
    ['a plan', [4011, 2384], 8],
  ])('%s zooms no further than its limit', (_name, size, limit) => {
    expect(zoomAround(lay(paperOf('a', [size])), TOP, MIDDLE, 100).zoom).toBe(limit);
  });

  test('a divider keeps its size when the pages shrink', () => {
    const layout = lay(reportOf('a', 1));
    expect(frameOf(layout, { ...TOP, zoom: 0.5 }, 0)).toEqual(frameOf(layout, TOP, 0));
  });
});

describe('the place', () => {
  test('a place leads back to the position that it was taken at', () => {
    always(anyPaper, anyViewport, anyShare, (paper, viewport, share) => {
      const layout = layOut([paperOf('missing'), paper], viewport, 1);
      const { x, y } = limitsAt(layout, 2);
      const position = { x: x * share, y: y * share, zoom: 2 };
      expect(positionAt(layout, placeOf(layout, position))).toEqual({
        x: expect.closeTo(position.x),
        y: expect.closeTo(position.y),
        zoom: 2,
      });
    });
  });

  test('the page being read does not move when 300 pages arrive just above it', () => {
    const before = lay(paperOf('a'), reportOf('b', 3));
    const after = lay(reportOf('a', 300), reportOf('b', 3));
    const read = { paperKey: 'b', page: 1 };
    const position = positionFor(before, { ...read, fraction: 0, screenShare: 0.3 });
    const moved = positionAt(after, placeOf(before, position));
    expect(frameOf(after, moved, rowOf(after, read)).top).toBeCloseTo(
      frameOf(before, position, rowOf(before, read)).top,
    );
  });

  test('a box that is jumped to is in view, at any zoom and rotation', () => {
    always(
      anyPaper,
      anyViewport,
      anyShare,
      anyShare,
      between(1, 4),
      (paper, viewport, x, y, zoom) => {
        const layout = layOut([paper], viewport, 1);
        const box = { x, y, w: 0, h: 0 };
        const position = positionFor(layout, { ...placeOfBox(paper, 1, box), zoom });
        const { left, top } = boxOnScreen(layout, position, 1, box);
        const isAcross = left >= viewport.left && left <= viewport.left + viewport.width;
        return isAcross && top >= viewport.top && top <= viewport.top + viewport.height;
      },
    );
  });

  test('a finger on a box finds that box, at any rotation', () => {
    const box = { x: 0.1, y: 0.2, w: 0.3, h: 0.05 };
    always(anyPaper, anyViewport, (paper, viewport) => {
      const layout = layOut([paper], viewport, 1);
      const { left, top, width, height } = boxOnScreen(layout, TOP, 1, box);
      const finger = centreOf({ x: left, y: top, w: width, h: height });
      expect(pointOnPage(layout, TOP, 1, finger)).toEqual({
        x: expect.closeTo(0.25),
        y: expect.closeTo(0.225),
      });
    });
  });
});

describe('the budget', () => {
  test('no zoom shows more pages than may be drawn, however flat they are', () => {
    always(anyPaper, anyViewport, anyShare, (paper, viewport, share) => {
      const layout = layOut([paper], viewport, 1);
      const zoom = layout.minZoom;
      const { first, last } = visibleRows(layout, { y: limitsAt(layout, zoom).y * share, zoom });
      return rangeOf(first, last).filter((row) => isPage(layout, row)).length <= MAX_PAGE_VIEWS;
    });
  });

  test('no strip shows more thumbnails than may be drawn', () => {
    always(between(200, 2000), between(0, 3000), (height, offset) => {
      const cells = layOutStrip([reportOf('a', 60)], height, 1);
      return thumbnailWishes(cells, { offset, height }, 2).length <= MAX_THUMBNAIL_VIEWS;
    });
  });

  test('at full zoom, only the page being read is drawn at the largest size', () => {
    const papers = [reportOf('a', 9)];
    const scene = {
      papers,
      layout: lay(...papers),
      first: 4,
      last: 5,
      current: 5,
      place: { zoom: 4 },
      pace: 'rest',
    };
    const [read, ...others] = pageWishes(scene, 2);
    expect(read).toMatchObject({ page: 5, height: LARGEST_PIXELS / 2 });
    expect(others.map(({ page, height }) => [page, height < read.height])).toEqual([
      [4, true],
      [6, true],
      [3, true],
    ]);
  });
});

describe('the strip', () => {
  const cells = layOutStrip([reportOf('a', 60)], 700, 1);

  test('it stays still while the page being read shows in it', () => {
    expect(offsetShowing(cells, 3, { offset: 20, height: 700 })).toBe(20);
  });

  test('it follows the reader to a page that does not show', () => {
    const offset = offsetShowing(cells, 40, { offset: 0, height: 700 });
    expect(cells[40].top + cells[40].height / 2 - offset).toBe(350);
  });
});

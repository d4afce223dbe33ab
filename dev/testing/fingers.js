const STEPS = 12;

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches on a Playwright page. Points are `{ x, y }` in the window. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  // Touches carry their own times, so a busy machine does not turn a fling into a slow drag.
  let timestamp = 0;

  function touch(type, points, secondsLater) {
    timestamp = type === 'touchStart' ? Date.now() / 1000 : timestamp + secondsLater;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  /** Moves each finger along its `[from, to]`. Unless `flings`, they halt before they lift. */
  async function stroke(paths, { flings = false, steps = STEPS, whileDown } = {}) {
    const at = (share) => paths.map(([from, to]) => between(from, to, share));
    await touch('touchStart', at(0));
    for (let step = 1; step <= steps; step += 1) await touch('touchMove', at(step / steps), 0.008);
    await whileDown?.();
    if (!flings) {
      await touch(
        'touchMove',
        at(1).map(({ x, y }) => ({ x: x + 0.1, y })),
        0.2,
      );
    }
    await touch('touchEnd', [], 0.001);
  }

  const tap = (point) => Promise.all([touch('touchStart', [point]), touch('touchEnd', [], 0.001)]);

  return {
    tap,
    doubleTap: (point) => Promise.all([tap(point), tap(point)]),
    drag: (from, to, options) => stroke([[from, to]], options),
    fling: (from, to) => stroke([[from, to]], { flings: true }),

    /** Two fingers, from one distance on either side of a point to another. */
    pinch({ x, y }, from, to, options) {
      const path = (side) => [from, to].map((distance) => ({ x: x + side * distance, y }));
      return stroke([path(-1), path(1)], options);
    },
  };
}

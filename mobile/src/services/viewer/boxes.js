// Boxes `{ x, y, w, h }` and points `{ x, y }` on a page run from 0 to 1, from its top left.

export function clamp(value, lowest, highest) {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** Where a point of the page shows after the page is turned clockwise by quarter turns. */
export function turnPoint(point, turns) {
  'worklet';
  let turned = point;
  for (let turn = 0; turn < turns; turn += 1) turned = { x: 1 - turned.y, y: turned.x };
  return turned;
}

export function unturnPoint(point, turns) {
  'worklet';
  return turnPoint(point, (4 - turns) % 4);
}

/** The box between two corners, cut to the page. */
export function boxBetween(corner, other) {
  'worklet';
  const x = clamp(Math.min(corner.x, other.x), 0, 1);
  const y = clamp(Math.min(corner.y, other.y), 0, 1);
  const right = clamp(Math.max(corner.x, other.x), 0, 1);
  const bottom = clamp(Math.max(corner.y, other.y), 0, 1);
  return { x, y, w: right - x, h: bottom - y };
}

export function centreOf(box) {
  'worklet';
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

export function contains(box, point) {
  'worklet';
  const isAcross = point.x >= box.x && point.x <= box.x + box.w;
  return isAcross && point.y >= box.y && point.y <= box.y + box.h;
}

export function overlaps(box, other) {
  'worklet';
  const isAcross = box.x <= other.x + other.w && other.x <= box.x + box.w;
  return isAcross && box.y <= other.y + other.h && other.y <= box.y + box.h;
}

/** The smallest box around one or more boxes. */
export function boxAround(boxes) {
  'worklet';
  const corner = { x: 1, y: 1 };
  const other = { x: 0, y: 0 };
  for (const box of boxes) {
    corner.x = Math.min(corner.x, box.x);
    corner.y = Math.min(corner.y, box.y);
    other.x = Math.max(other.x, box.x + box.w);
    other.y = Math.max(other.y, box.y + box.h);
  }
  return boxBetween(corner, other);
}

/** The box, grown around its centre to at least the size `{ w, h }`. */
export function growTo(box, size) {
  'worklet';
  const { x, y } = centreOf(box);
  const across = Math.max(box.w, size.w) / 2;
  const down = Math.max(box.h, size.h) / 2;
  return boxBetween({ x: x - across, y: y - down }, { x: x + across, y: y + down });
}

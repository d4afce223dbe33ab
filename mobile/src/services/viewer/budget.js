// Each live view opens its file and holds bitmaps of its own. Too many of them crash a tablet.
export const MAX_PAGE_VIEWS = 5;
export const MAX_THUMBNAIL_VIEWS = 8;

// The long side of a drawn page in device pixels: of any page, and of the one being read.
const ORDINARY_PIXELS = 3300;
export const LARGEST_PIXELS = 4600;

// A view is kept while it is drawn between these multiples of the size that is wanted.
const LEAST_SHARPNESS = 0.98;
const MOST_SHARPNESS = 1.6;

export function sizeWithLongSide([width, height], longSide) {
  const scale = longSide / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

/** The size in points at which to draw a page of `pageSize` whose long side shows this long. */
export function drawnSize(pageSize, { longSide, pixelRatio, mayBeLarge }) {
  const pixels = longSide * pixelRatio;
  const isLarge = mayBeLarge && pixels > ORDINARY_PIXELS;
  const drawnPixels = isLarge ? LARGEST_PIXELS : Math.min(pixels, ORDINARY_PIXELS);
  const { width, height } = sizeWithLongSide(pageSize, drawnPixels / pixelRatio);
  const whole = (side) => Math.max(1, Math.round(side));
  return { width: whole(width), height: whole(height), isLarge };
}

/** Whether a live view is good enough for what is wished for its slot. */
function fulfils(view, wish) {
  const sharpness = view.width / wish.width;
  const isSharp = sharpness >= LEAST_SHARPNESS && sharpness <= MOST_SHARPNESS;
  return view.slot === wish.slot && isSharp && (wish.isLarge || !view.isLarge);
}

/**
 * Which of the wishes, most urgent first, gets a view next. A slot that has a view gets a second
 * one only at rest, and only one slot at a time. Only one view is large.
 */
export function nextWish(wishes, views, { isAtRest }) {
  const slots = new Set(views.map(({ slot }) => slot));
  const maySwap = isAtRest && slots.size === views.length;
  const hasLarge = views.some(({ isLarge }) => isLarge);
  const isDue = (wish) =>
    slots.has(wish.slot) ? maySwap && !views.some((view) => fulfils(view, wish)) : true;
  return wishes.find((wish) => isDue(wish) && !(wish.isLarge && hasLarge));
}

// Draws the pictures in mobile/assets: a page with a marked margin. Run `node dev/drawIcons.js`.
import { fileURLToPath } from 'node:url';
import { COLORS } from '@margenda/mobile/src/theme/index.js';
import { chromium } from 'playwright-core';
import { chromiumOptions } from './chromium.js';

const IN_COLOUR = {
  paper: 'white',
  fold: '#BFDBFE',
  text: '#93B4F8',
  marked: '#1E3A8A',
  mark: '#F59E0B',
};
// As a mask: what is black is cut out of the page.
const AS_STENCIL = { paper: 'white', fold: 'grey', text: 'black', marked: 'black', mark: 'black' };

const line = (y, width, fill) =>
  `<rect x="-92" y="${y}" width="${width}" height="40" rx="20" fill="${fill}"/>`;

/** The page is 500 by 640 units, centred on the origin. */
const drawPage = ({ paper, fold, text, marked, mark }) => `
  <path d="M-198-320H100V-210a40 40 0 0 0 40 40H250V268a52 52 0 0 1-52 52H-198a52 52 0 0 1-52-52V-268a52 52 0 0 1 52-52Z" fill="${paper}"/>
  <path d="M100-320L250-170H140a40 40 0 0 1-40-40Z" fill="${fold}"/>
  ${line(-186, 140, text)}${line(-92, 272, text)}
  ${line(2, 272, marked)}${line(96, 204, marked)}
  ${line(190, 272, text)}
  <rect x="-188" y="-16" width="54" height="170" rx="27" fill="${mark}"/>`;

const fillAll = (attributes) =>
  `<rect x="-999" y="-999" width="1998" height="1998" ${attributes}/>`;

const PAGE = drawPage(IN_COLOUR);
const STENCIL = `<mask id="page">${drawPage(AS_STENCIL)}</mask>${fillAll('fill="white" mask="url(#page)"')}`;

// `units` is the picture's width. Android may crop its icons to a circle of 61% of that.
const PICTURES = [
  { name: 'icon', pixels: 1024, units: 960, shapes: fillAll(`fill="${COLORS.primary}"`) + PAGE },
  { name: 'adaptive-icon', pixels: 1024, units: 1440, shapes: PAGE },
  { name: 'monochrome-icon', pixels: 1024, units: 1440, shapes: STENCIL },
  { name: 'notification-icon', pixels: 96, units: 700, shapes: STENCIL },
  { name: 'splash', pixels: 1024, units: 860, shapes: PAGE },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, pixels, units, shapes } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const viewBox = [-units / 2, -units / 2, units, units].join(' ');
  await page.setContent(`<body style="margin: 0"><svg viewBox="${viewBox}">${shapes}</svg></body>`);
  const path = fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();

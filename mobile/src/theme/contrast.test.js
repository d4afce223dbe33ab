import { ACCENTS, COLORS } from './index.js';

const WCAG_AA = 4.5;

function luminanceOf(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrastOf = (dark, light) => (luminanceOf(light) + 0.05) / (luminanceOf(dark) + 0.05);

test('the faintest text is readable on the page', () => {
  expect(contrastOf(COLORS.textFaint, COLORS.page)).toBeGreaterThanOrEqual(WCAG_AA);
});

describe.each(Object.entries(ACCENTS))('%s', (_name, { strong, wash, ink }) => {
  test('white text is readable on it', () => {
    expect(contrastOf(strong, COLORS.onStrong)).toBeGreaterThanOrEqual(WCAG_AA);
  });

  test.each([ink, COLORS.textSoft])('%s is readable on its wash', (text) => {
    expect(contrastOf(text, wash)).toBeGreaterThanOrEqual(WCAG_AA);
  });
});

import { THEMES, type ColorName } from '../theme';

type ColorPair = [foreground: ColorName, background: ColorName];

const PAGE_TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textParagraph',
  'textCaption',
  'brand',
  'nightAccent',
  'warning',
  'danger',
];

const TEXT_PAIRS: ColorPair[] = [
  ...PAGE_TEXT_COLORS.flatMap((color): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ['brand', 'brandTint'],
  ['textCaption', 'brandTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onBrand', 'brand'],
  ['onFill', 'startFill'],
  ['onFill', 'stopFill'],
  ['onFill', 'dangerFill'],
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ['outline', 'surface'],
  ['dayAccent', 'surface'],
  ['nightAccent', 'nightTint'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5:1', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each(GRAPHIC_PAIRS)('gives %s graphics on %s a contrast of 3:1', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

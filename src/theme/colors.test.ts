import { darkColors, lightColors } from './colors';

const TEXT_SURFACES = ['background', 'surfaceVariant', 'surfaceRaised'];
const NOTICE_SURFACES = ['errorContainer', 'warningContainer', 'successContainer'];

/** Each text colour with the surfaces that it is drawn on. */
const TEXT_PAIRS = Object.entries({
  onSurface: [...TEXT_SURFACES, ...NOTICE_SURFACES, 'primaryContainer'],
  onSurfaceVariant: [...TEXT_SURFACES, ...NOTICE_SURFACES, 'primaryContainer'],
  primary: [...TEXT_SURFACES, ...NOTICE_SURFACES, 'primaryContainer'],
  error: [...TEXT_SURFACES, 'errorContainer'],
  success: [...TEXT_SURFACES, 'successContainer'],
  warning: [...TEXT_SURFACES, 'warningContainer'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onTertiary: ['tertiary'],
  onTertiaryContainer: ['tertiaryContainer'],
  onError: ['error'],
  onSuccess: ['success'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  onGradient: ['gradientStart', 'gradientMiddle', 'gradientEnd', 'gradientButton'],
}).flatMap(([text, surfaces]) => surfaces.map((surface) => [text, surface]));

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

import { mixColors, scenes } from '../../../src/theme/scenes';
import { colors } from '../../../src/theme/tokens';

const MIN_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lighterColor, darkerColor) {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

test.each(['text', 'textSecondary', 'accent', 'overline', 'destructive'])(
  '%s is legible on every background and ground',
  (colorName) => {
    const grounds = Object.values(scenes).map((scene) => scene.ground);
    const backgrounds = [colors.background, colors.panel, colors.highlight, ...grounds];

    const contrasts = backgrounds.map((background) => getContrast(colors[colorName], background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test('text is legible on the destructive fill', () => {
  expect(getContrast(colors.text, colors.destructiveFill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(Object.entries(scenes))('text is legible in the middle of the %s sky', (_, scene) => {
  expect(getContrast(colors.text, scene.skyMiddle)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('mixColors interpolates each channel and pads it to two digits', () => {
  expect(mixColors('#000000', '#0A80FE', 0.5)).toBe('#05407f');
});

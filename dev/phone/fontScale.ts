import { Dimensions, type ScaledSize } from 'react-native';

/**
 * Returns a setter for the `fontScale` that `useWindowDimensions` reports, which is always 1 in a
 * browser. It does not resize text. Call before the app mounts, so that this listener runs first.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  Dimensions.addEventListener('change', (dimensions: { window: ScaledSize }) => {
    dimensions.window.fontScale = currentScale;
  });
  return (fontScale) => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

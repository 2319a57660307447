import type { LucideIcon } from 'lucide-react-native';

import { colors, sizes, type ColorName } from '../theme/tokens';

interface IconProps {
  /** Import it by path: `import Music from 'lucide-react-native/icons/music'`. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon in the app's stroke width. The surrounding control carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps) {
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={sizes.iconStroke}
      style={{ flexShrink: 0 }}
    />
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors, sizes } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { navigateBack } from './navigateBack';
import { ScrollFade } from './ScrollFade';
import { useScreenInsets } from './useScreenInsets';

/** The scroll offset at which the screen's own title has mostly passed beneath the bar. */
const TITLE_START_OFFSET = 24;
/** The bar keeps its height with large text, like the platforms' own bars. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface TopBarProps {
  /** Repeats the screen's title once that has scrolled away. */
  title?: string;
  scrollOffset: SharedValue<number>;
  /** The bar lies over the scroll view, and turns opaque as it scrolls. */
  overlaysContent?: boolean;
}

/** The back button. A hairline and the title fade in as the screen scrolls. */
export function TopBar({ title, scrollOffset, overlaysContent = false }: TopBarProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  return (
    <View style={[{ paddingTop: insets.top }, overlaysContent && styles.overlayingBar]}>
      <ScrollFade
        scrollOffset={scrollOffset}
        style={[layoutStyles.hairline, overlaysContent && styles.background]}
      />
      <View style={layoutStyles.column}>
        <ScrollFade
          scrollOffset={scrollOffset}
          startOffset={TITLE_START_OFFSET}
          style={styles.title}
        >
          <AppText
            variant="bodyStrong"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        </ScrollFade>
        <IconButton
          icon={ChevronLeft}
          iconSize={26}
          label={t('back')}
          onPress={navigateBack}
          style={styles.backButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlayingBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { backgroundColor: colors.background },
  title: { justifyContent: 'center', paddingHorizontal: sizes.touchTarget },
  // Aligns the chevron, not its touch target, with the gutter.
  backButton: { marginLeft: -15 },
});

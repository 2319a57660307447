import { useState } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { getLanguage } from '../i18n/i18n';
import { colors, type ColorName } from '../theme/tokens';
import { getMaxFontScale, typography, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  /** See `theme/typography.ts`. The default is `body`. */
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const WORD_JOINER = '\u2060';
/** A character followed by a break opportunity inside a word, which Hangul has on either side. */
const BREAK_INSIDE_WORD = /[가-힣](?=\S)|\S(?=[가-힣])/g;

/** Text in the interface language's font. Pass one string as the child, so Korean wraps by word. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const language = getLanguage();
  const [isWrapped, setIsWrapped] = useState(false);
  // Android has no hangul-word strategy, so text that wraps there gets word joiners. Screen readers
  // receive the original string.
  const canJoinWords =
    Platform.OS === 'android' && language === 'ko' && typeof children === 'string';
  const joinsWords = canJoinWords && isWrapped;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      aria-label={joinsWords ? children : undefined}
      onTextLayout={
        canJoinWords && !isWrapped
          ? (event) => setIsWrapped(event.nativeEvent.lines.length > 1)
          : undefined
      }
      style={[
        typography[language][variant],
        { color: colors[color], includeFontPadding: false },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {joinsWords ? children.replace(BREAK_INSIDE_WORD, `$&${WORD_JOINER}`) : children}
    </Text>
  );
}

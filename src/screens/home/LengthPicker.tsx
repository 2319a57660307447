import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { WALK_LENGTHS, type PlannedMinutes } from '../../model/walk';
import { sizes } from '../../theme/tokens';

const SELECTABLE_LENGTHS: readonly PlannedMinutes[] = [...WALK_LENGTHS, null];

export function LengthPicker() {
  const { t } = useTranslation('home');
  const { settings } = useApplication();
  const selectedLength = useSettings((values) => values.lastLength);
  // With large text the pills wrap onto a second line instead of clipping their labels.
  const flexBasis = sizes.touchTarget * useWindowDimensions().fontScale;
  const minHeight = useIsShortScreen() ? 50 : 55;

  return (
    <View role="radiogroup" aria-label={t('length.label')} style={styles.row}>
      {SELECTABLE_LENGTHS.map((minutes) => {
        const isSelected = minutes === selectedLength;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Pill
            key={minutes ?? 'open'}
            isSelected={isSelected}
            aria-label={
              minutes === null ? t('length.openLabel') : t('length.minutesLabel', { minutes })
            }
            onPress={() => settings.updateSettings({ lastLength: minutes })}
            style={[styles.pill, { flexBasis, minHeight }]}
          >
            {minutes === null ? (
              <Icon icon={InfinityIcon} color={color} size={22} />
            ) : (
              <AppText variant="figureSmall" color={color}>
                {minutes}
              </AppText>
            )}
            <AppText
              variant="footnote"
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.unit}
            >
              {t(minutes === null ? 'length.open' : 'length.unit')}
            </AppText>
          </Pill>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexGrow: 1 },
  unit: { marginTop: -3 },
});

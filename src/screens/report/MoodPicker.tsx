import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import { MOODS, type Mood, type Walk } from '../../model/walk';
import { colors, radii, space } from '../../theme/tokens';
import { MOOD_SYMBOLS } from './moodSymbols';

const CIRCLE_SIZE = 52;

/** Saves each tap. A tap on the selected mood clears it. */
export function MoodPicker({ walk }: { walk: Walk }) {
  const { t } = useTranslation('report');
  const { walkArchive } = useApplication();
  const [selectedMood, setSelectedMood] = useState(walk.mood);

  function saveMood(mood: Mood | null): void {
    setSelectedMood(mood);
    void walkArchive.updateWalk(walk.id, { mood });
  }

  return (
    <View>
      <SectionHeading>{t('moodHeading')}</SectionHeading>
      <View role="radiogroup" aria-label={t('moodHeading')} style={styles.row}>
        {MOODS.map((mood) => {
          const isSelected = mood === selectedMood;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-checked={isSelected}
              onPress={() => saveMood(isSelected ? null : mood)}
              style={styles.option}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <Icon
                  icon={MOOD_SYMBOLS[mood].icon}
                  color={isSelected ? 'accent' : 'text'}
                  size={24}
                />
              </View>
              <AppText variant="footnote" color={isSelected ? 'text' : 'textSecondary'}>
                {t(`moods.${MOOD_SYMBOLS[mood].name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 2,
    rowGap: space.md,
    marginTop: space.xs,
  },
  option: { alignItems: 'center', gap: 6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});

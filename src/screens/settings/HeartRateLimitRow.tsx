import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NavigationRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { MAX_HR_UPPER, MIN_HR_UPPER } from '../../settings/settingsSchema';
import { colors, radii, space } from '../../theme/tokens';
import { typography } from '../../theme/typography';

const LIMITS_BPM = Array.from(
  { length: MAX_HR_UPPER - MIN_HR_UPPER + 1 },
  (_, index) => MIN_HR_UPPER + index,
);

export function HeartRateLimitRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'heartRateLimit' });
  const { settings } = useApplication();
  const limitBpm = useSettings(({ hrUpper }) => hrUpper);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <NavigationRow
        label={t('label')}
        value={t('value', { bpm: limitBpm })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('label')} subtitle={t('subtitle')} onClose={closeSheet}>
        <View style={styles.field}>
          <Picker
            testID="heart-rate-limit-picker"
            accessibilityLabel={t('label')}
            mode="dropdown"
            selectedValue={String(limitBpm)}
            dropdownIconColor={colors.textSecondary}
            style={[styles.item, styles.picker]}
            itemStyle={styles.item}
            onValueChange={(value) => settings.updateSettings({ hrUpper: Number(value) })}
          >
            {LIMITS_BPM.map((bpm) => (
              <Picker.Item
                key={bpm}
                value={String(bpm)}
                label={t('value', { bpm })}
                style={styles.item}
              />
            ))}
          </Picker>
        </View>
        <AppText variant="footnote" color="textSecondary" style={styles.note}>
          {t('note')}
        </AppText>
        <Button label={t('done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    marginTop: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  picker: { minHeight: 56, borderWidth: 0 },
  // Both colours are explicit, since Android draws its drop-down list in the system's theme.
  item: {
    color: colors.text,
    backgroundColor: colors.panel,
    fontFamily: typography.en.figure.fontFamily,
    fontSize: 20,
  },
  note: { marginTop: space.md, marginBottom: space.gutter },
});

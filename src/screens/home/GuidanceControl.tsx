import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SelectableRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { SPACINGS } from '../../model/walk';
import { colors, radii, space } from '../../theme/tokens';
import { VoiceList } from '../sound/VoiceList';

/** The chip that shows the cue spacing, and its sheet of spacings and voices. */
export function GuidanceControl() {
  const { t } = useTranslation(['home', 'sound']);
  const { settings } = useApplication();
  const selectedSpacing = useSettings((values) => values.lastSpacing);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const spacingName = t(`spacings.${selectedSpacing}`);

  return (
    <>
      <Touchable
        aria-label={t('guidance.chipLabel', { spacing: spacingName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <View style={styles.chipText}>
            <AppText variant="caption" color="textSecondary">
              {t('guidance.label')}
            </AppText>
            <AppText variant="caption">{spacingName}</AppText>
          </View>
          <Icon icon={ChevronDown} size={16} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('guidance.sheetTitle')}
        subtitle={t('guidance.sheetSubtitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={t('guidance.spacingLabel')}>
          {SPACINGS.map((spacing) => (
            <SelectableRow
              key={spacing}
              label={t(`spacings.${spacing}`)}
              caption={t(`spacingCaptions.${spacing}`)}
              isSelected={spacing === selectedSpacing}
              onPress={() => settings.updateSettings({ lastSpacing: spacing })}
            />
          ))}
        </View>
        <SectionHeading>{t('sound:voice.title')}</SectionHeading>
        <VoiceList />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%', marginTop: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: 7,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.lg,
  },
  chipText: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
});

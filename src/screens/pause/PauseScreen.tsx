import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { BreathingRing } from '../../components/BreathingRing';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { REST_LENGTHS } from '../../model/walk';
import { space } from '../../theme/tokens';
import type { WalkState } from '../../walk/walkState';

type PauseScreenProps = Pick<WalkState, 'phase' | 'pauseReason' | 'endRunsClosing'>;

export function PauseScreen({ phase, pauseReason, endRunsClosing }: PauseScreenProps) {
  const { t } = useTranslation('walk');
  const { walkController } = useApplication();
  const isShortScreen = useIsShortScreen();
  const explanation =
    pauseReason === null || pauseReason === 'user' ? null : t(`pause.reasons.${pauseReason}`);
  const endCaption = t(endRunsClosing ? 'pause.endWithClosing' : 'pause.endAtOnce');
  useAnnouncement(explanation ?? t('pause.overline'));

  const heading = (
    <View style={styles.heading}>
      <AppText variant="overline" color="accent" role="heading" isCentered>
        {t('pause.overline')}
      </AppText>
      <AppText variant={isShortScreen ? 'sentenceSmall' : 'sentence'} isCentered>
        {t('pause.title')}
      </AppText>
      {explanation !== null && (
        <AppText variant="caption" isCentered style={styles.explanation}>
          {explanation}
        </AppText>
      )}
    </View>
  );

  return (
    <LandscapeScreen scene={phase} dimming={0.45} sky={heading}>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        style={{ marginTop: isShortScreen ? space.sm : space.gutter }}
      >
        {t('pause.restHeading')}
      </AppText>
      <View style={styles.restLengths}>
        {REST_LENGTHS.map((minutes) => (
          <Pill
            key={minutes}
            aria-label={t('pause.restLabel', { minutes })}
            onPress={() => walkController.startRest(minutes)}
            style={styles.restPill}
          >
            <AppText variant="bodyStrong">{t('pause.restMinutes', { minutes })}</AppText>
          </Pill>
        ))}
      </View>
      <BreathingRing icon={Play} label={t('pause.resume')} onPress={walkController.resumeWalk} />
      <Touchable
        aria-label={t('pause.end')}
        accessibilityHint={endCaption}
        onPress={walkController.endWalk}
        style={styles.end}
      >
        <AppText isCentered>{t('pause.end')}</AppText>
        <AppText variant="footnote" color="textSecondary" isCentered>
          {endCaption}
        </AppText>
      </Touchable>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  explanation: { alignSelf: 'center', maxWidth: 280 },
  restLengths: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginVertical: 12 },
  restPill: { flexGrow: 1, minHeight: 48, paddingHorizontal: space.md },
  end: { alignSelf: 'center', justifyContent: 'center', marginVertical: space.xs },
});

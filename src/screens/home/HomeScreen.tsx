import { Redirect, router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { BreathingRing } from '../../components/BreathingRing';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { space } from '../../theme/tokens';
import { GuidanceControl } from './GuidanceControl';
import { LengthPicker } from './LengthPicker';
import { MusicControl } from './MusicControl';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const { settings, walkController } = useApplication();
  const isOnboardingDone = useSettings((values) => values.onboardingDone);
  const isShortScreen = useIsShortScreen();
  if (!isOnboardingDone) return <Redirect href="/onboarding" />;

  function startWalk(): void {
    const { lastLength, lastSpacing } = settings.getSettings();
    walkController.startWalk(lastLength, lastSpacing);
  }

  const heading = (
    <View style={styles.heading}>
      <AppText variant="overline" color="overline" isCentered>
        {t('common:appName')}
      </AppText>
      <AppText variant="title" role="heading" isCentered>
        {t('title')}
      </AppText>
    </View>
  );

  return (
    <LandscapeScreen scene="home" sky={heading}>
      <View style={{ marginTop: isShortScreen ? space.sm : space.gutter }}>
        <LengthPicker />
      </View>
      <GuidanceControl />
      <MusicControl />
      <BreathingRing icon={Footprints} label={t('start')} onPress={startWalk} />
      <View style={styles.footer}>
        <Button
          variant="text"
          icon={History}
          label={t('history')}
          onPress={() => router.navigate('/history')}
        />
        <IconButton
          icon={Settings}
          iconSize={22}
          color="textSecondary"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  // The negative margins align the icons, not their touch targets, with the gutters.
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.md,
    marginLeft: -space.md,
    marginRight: -11,
  },
});

import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowContainer } from '../../components/Rows';
import { space } from '../../theme/tokens';
import { StatisticsRow } from '../settings/StatisticsRow';
import { OnboardingPage } from './OnboardingPage';

const TOPICS = [
  ['surroundings', Eye],
  ['medical', Stethoscope],
  ['storage', Lock],
] as const;

export function SafetyPage() {
  const { t } = useTranslation('onboarding');
  return (
    <OnboardingPage
      page="safety"
      title={t('safety.title')}
      notices={TOPICS.map(([topic, icon]) => ({
        icon,
        ...t(`safety.${topic}`, { returnObjects: true }),
      }))}
      primaryAction={{ label: t('continue'), onPress: () => router.navigate('/onboarding/health') }}
      secondaryAction={{
        label: t('privacy'),
        onPress: () => router.navigate('/information/privacy'),
      }}
    >
      <RowContainer style={styles.divider} />
      <StatisticsRow />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: space.sm + space.xs },
});

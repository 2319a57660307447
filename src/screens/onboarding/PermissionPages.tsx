import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '../../application/applicationContext';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import { OnboardingPage } from './OnboardingPage';
import { DOUBLE_TAP_MS, PAGE_NAMES } from './onboardingPages';

const TOPICS = {
  health: [
    ['health.workout', Footprints],
    ['health.mindful', Flower2],
    ['health.choice', ToggleRight],
  ],
  location: [
    ['location.route', Route],
    ['location.duringWalk', MapPin],
    ['location.storage', Lock],
  ],
  motion: [
    ['motion.steps', Footprints],
    ['motion.goals', Feather],
    ['motion.choice', ToggleRight],
  ],
} as const;

function PermissionPage({ kind }: { kind: keyof typeof TOPICS }) {
  const { t } = useTranslation('onboarding');
  const { services, settings } = useApplication();
  const isRequesting = useRef(false);

  function leavePage(): void {
    if (isRequesting.current) return;
    const nextPage = PAGE_NAMES[PAGE_NAMES.indexOf(kind) + 1];
    if (nextPage) router.navigate(`/onboarding/${nextPage}`);
    // Home has Start where this page has Allow, so it opens only once a double tap is over.
    else setTimeout(() => settings.updateSettings({ onboardingDone: true }), DOUBLE_TAP_MS);
  }

  /** Moves on whatever the answer: Settings can change it later. */
  async function requestAndLeave(): Promise<void> {
    if (isRequesting.current) return;
    isRequesting.current = true;
    await services.permissions.requestPermission(kind);
    isRequesting.current = false;
    leavePage();
  }

  return (
    <OnboardingPage
      page={kind}
      title={t(`${kind}.title`, { healthStore: getHealthStoreName() })}
      notices={TOPICS[kind].map(([key, icon]) => ({ icon, ...t(key, { returnObjects: true }) }))}
      primaryAction={{ label: t('allow'), onPress: () => void requestAndLeave() }}
      secondaryAction={{ label: t('later'), onPress: leavePage }}
    />
  );
}

export function HealthPage() {
  return <PermissionPage kind="health" />;
}

export function LocationPage() {
  return <PermissionPage kind="location" />;
}

export function MotionPage() {
  return <PermissionPage kind="motion" />;
}

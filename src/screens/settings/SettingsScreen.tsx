import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListScreen } from '../../components/ListScreen';
import { NavigationRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { space } from '../../theme/tokens';
import { WatchRow } from '../watch/WatchRow';
import { DeleteAllRow } from './DeleteAllRow';
import { GuidanceSection } from './GuidanceSection';
import { HealthWriteRow } from './HealthWriteRow';
import { HeartRateLimitRow } from './HeartRateLimitRow';
import { PermissionRow } from './PermissionRow';
import { StatisticsRow } from './StatisticsRow';
import { usePermission } from './usePermission';

const INFORMATION_PAGES = ['safety', 'privacy', 'licences'] as const;
/** On iOS 26 a swipe anywhere goes back by default, which would take drags from the sliders. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'information']);
  const healthPermission = usePermission('health');
  const locationPermission = usePermission('location');
  const motionPermission = usePermission('motion');
  const notificationPermission = usePermission('notifications');
  // Only Android 13 and later have this permission.
  const showsNotifications =
    notificationPermission.status !== null && notificationPermission.status !== 'unavailable';

  return (
    <ListScreen title={t('title')}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GuidanceSection />

      <SectionHeading>{t('sections.health')}</SectionHeading>
      <HealthWriteRow permission={healthPermission} />
      <HeartRateLimitRow />
      <WatchRow />

      <SectionHeading>{t('sections.permissions')}</SectionHeading>
      <PermissionRow {...healthPermission} />
      <PermissionRow {...locationPermission} />
      <PermissionRow {...motionPermission} />
      {showsNotifications && <PermissionRow {...notificationPermission} />}
      <AppText variant="footnote" color="textSecondary" style={styles.note}>
        {t(showsNotifications ? 'permissions.noteWithNotifications' : 'permissions.note')}
      </AppText>

      <SectionHeading>{t('sections.privacy')}</SectionHeading>
      <StatisticsRow />
      <DeleteAllRow />

      <SectionHeading>{t('sections.about')}</SectionHeading>
      {INFORMATION_PAGES.map((page) => (
        <NavigationRow
          key={page}
          label={t(`information:${page}.title`)}
          onPress={() => router.navigate(`/information/${page}`)}
        />
      ))}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: space.md },
});

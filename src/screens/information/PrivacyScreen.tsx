import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import { InformationPage } from './InformationPage';
import { NoticeList } from './NoticeList';

const TOPICS = [
  ['storage', Lock],
  ['sensors', MapPin],
  ['health', Heart],
  ['statistics', ChartNoAxesColumn],
  ['music', Music],
  ['deletion', Trash2],
] as const;

/** Health Connect links here from its permission dialog, so it must not require onboarding. */
export function PrivacyScreen() {
  const { t } = useTranslation('information', { keyPrefix: 'privacy' });
  const notices = TOPICS.map(([topic, icon]) => ({
    icon,
    ...t(topic, { returnObjects: true, healthStore: getHealthStoreName() }),
  }));
  return (
    <InformationPage title={t('title')} lead={t('lead')}>
      <NoticeList notices={notices} />
    </InformationPage>
  );
}

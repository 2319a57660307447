import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Volume1 from 'lucide-react-native/icons/volume-1';
import { useTranslation } from 'react-i18next';

import { InformationPage } from './InformationPage';
import { NoticeList } from './NoticeList';

const TOPICS = [
  ['surroundings', Eye],
  ['volume', Volume1],
  ['body', Heart],
  ['medical', Stethoscope],
  ['script', PenLine],
] as const;

export function SafetyScreen() {
  const { t } = useTranslation('information', { keyPrefix: 'safety' });
  const notices = TOPICS.map(([topic, icon]) => ({ icon, ...t(topic, { returnObjects: true }) }));
  return (
    <InformationPage title={t('title')} lead={t('lead')}>
      <NoticeList notices={notices} />
    </InformationPage>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/MessageState';

/** A walk runs outside React, so it continues behind this screen and shows again after a retry. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      scene="settling"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('retry'), onPress: () => void retry() }}
    />
  );
}

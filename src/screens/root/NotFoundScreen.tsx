import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/MessageState';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      scene="closing"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

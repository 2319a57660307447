import { useEffect } from 'react';

import { useApplication } from '../../application/applicationContext';

/** Asks once per install, after a walk, when the user knows what the walk notice is for. */
export function useNotificationPrompt(): void {
  const { services, settings } = useApplication();

  useEffect(() => {
    void services.permissions.getStatus('notifications').then((status) => {
      if (status !== 'requestable' || settings.getSettings().notificationPromptShown) return;
      settings.updateSettings({ notificationPromptShown: true });
      return services.permissions.requestPermission('notifications');
    });
  }, [services, settings]);
}

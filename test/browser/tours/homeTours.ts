import {
  closeSheet,
  injectRenderError,
  openGuidanceSheet,
  openMusicSheet,
  pressMusicButton,
} from '../support/steps';
import type { Tour } from './tour';

export const HOME_TOURS: Record<string, Tour> = {
  async onboarding(app, visitState) {
    await app.launch('/', { onboarding: 'pending', permissions: 'requestable' });
    await app.expectText('onboarding:safety.title');
    await visitState('onboarding-safety', { capturesAllPages: true });
    await app.pressButton('onboarding:continue');
    await app.expectText('onboarding:health.workout.title');
    await visitState('onboarding-health', { capturesAllPages: true });
    await app.pressButton('onboarding:allow');
    await app.expectText('onboarding:location.title');
    await visitState('onboarding-location', { capturesAllPages: true });
    await app.pressButton('onboarding:allow');
    await app.expectText('onboarding:motion.title');
    await visitState('onboarding-motion', { capturesAllPages: true });
  },

  async home(app, visitState) {
    await app.launch('/', { network: 'offline' });
    await visitState('home');
    await openGuidanceSheet(app);
    await visitState('home-guidance-sheet', { capturesAllPages: true });
    await closeSheet(app);
    await openMusicSheet(app);
    await visitState('home-music-sheet', { capturesAllPages: true });
    await app.getControl('radio', 'sound:background.names.rain').click();
    await closeSheet(app);
    await visitState('home-background-sound');
    await pressMusicButton(app);
    await app.expectText('common:toasts.musicUnavailable');
    await visitState('home-music-toast');
  },

  async failures(app, visitState) {
    await app.launch('/', { storage: 'failsToOpen' });
    await app.expectText('common:launchFailure.title');
    await visitState('failure-launch');
    await app.launch('/no-such-route', { storage: 'works', history: 'sample' });
    await app.expectText('common:notFound.title');
    await visitState('failure-unknown-route');
    await app.pressButton('common:notFound.action');
    await injectRenderError(app);
    await app.pressButton('home:history');
    await app.expectText('common:crash.title');
    await visitState('failure-crash');
  },
};

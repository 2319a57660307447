// Installs the loader that the dynamic imports below need.
import 'expo';

import { createConditionStore } from './conditions';
import { takeConditions, takeSetup } from './urlParameters';

/**
 * The panel page loads this same entry point in an iframe, where it starts the app. The app is
 * imported only after the parameters have left the address, which expo-router reads on import.
 */
async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  const conditionStore = createConditionStore();
  conditionStore.setState(takeConditions(url));
  const phoneUrl = url.href;
  const setup = takeSetup(url);
  window.history.replaceState(null, '', url);

  if (window.frameElement === null && conditionStore.getState().panel === 'on') {
    const { startPanel } = await import('./panel/startPanel');
    startPanel(conditionStore, phoneUrl);
  } else {
    const { startPhone } = await import('./phone/startPhone');
    await startPhone(conditionStore, setup);
  }
}

void startPreview();

import { registerRootComponent } from 'expo';

import { createRoot } from '../../src/screens/root/createRoot';
import type { Conditions, ConditionStore } from '../conditions';
import type { Setup } from '../urlParameters';
import { createFontScaleSetter } from './fontScale';
import { createPreviewServices, type PreviewServices } from './previewServices';
import { applySetup } from './previewStorage';

declare global {
  interface Window {
    /** The simulated phone, for the panel and the browser tests. Undefined until the app starts. */
    phone?: {
      services: PreviewServices;
      setConditions(conditions: Partial<Conditions>): void;
      setFontScale(fontScale: number): void;
    };
  }
}

export async function startPhone(conditionStore: ConditionStore, setup: Setup): Promise<void> {
  const services = createPreviewServices(conditionStore);
  await applySetup(setup, services.clock);
  window.phone = {
    services,
    setConditions: (conditions) => void conditionStore.setState(conditions),
    setFontScale: createFontScaleSetter(),
  };
  document.documentElement.lang = services.languageTag;
  registerRootComponent(createRoot(services));
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services';
import type { Settings } from '../settings/settingsSchema';
import type { WalkState } from '../walk/walkState';
import type { Application } from './application';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = useContext(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider');
  return application;
}

export function useServices(): Services {
  return useApplication().services;
}

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(useApplication().settings.store, select);
}

export function useWalkState<Value>(select: (state: WalkState) => Value): Value {
  return useStore(useApplication().walkController.store, select);
}

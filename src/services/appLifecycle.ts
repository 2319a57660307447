import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(onChange: (isForeground: boolean) => void): Unsubscribe;
}

import type { Unsubscribe } from './subscription';

export interface AudioInterruptions {
  /** True while a call rings or is in progress. */
  isCallActive(): boolean;
  subscribeToCalls(onChange: (isCallActive: boolean) => void): Unsubscribe;
  subscribeToHeadphoneDisconnect(onDisconnect: () => void): Unsubscribe;
}

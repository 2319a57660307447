import { MINUTE_MS } from '../../src/model/time';
import type { ConditionName } from '../conditions';
import type { UrlParameters } from '../urlParameters';

export interface PhoneFrame {
  getPhone(): Window['phone'];
  /** Kills the app and starts it again on Home. */
  relaunch(parameters?: UrlParameters): void;
}

export interface PanelSection {
  title: string;
  conditions: Partial<Record<ConditionName, string>>;
  actions?: Record<string, (frame: PhoneFrame) => void>;
}

export const PANEL_SECTIONS: readonly PanelSection[] = [
  {
    title: 'Phone',
    conditions: { screen: 'Screen', language: 'Language', lock: 'Lock', network: 'Network' },
    actions: { 'Kill and relaunch': (frame) => frame.relaunch() },
  },
  {
    title: 'Walk',
    conditions: { speed: 'Clock speed', route: 'Route', steps: 'Steps', heartRate: 'Heart rate' },
    actions: {
      'Skip 1 min': (frame) => void frame.getPhone()?.services.clock.advanceBy(MINUTE_MS),
    },
  },
  {
    title: 'Sound',
    conditions: { audio: 'Clips', voices: 'Installed voices', speech: 'Speech', call: 'Call' },
    actions: {
      'Disconnect headphones': (frame) =>
        frame.getPhone()?.services.audioInterruptions.disconnectHeadphones(),
    },
  },
  {
    title: 'Permissions',
    conditions: {
      health: 'Health',
      location: 'Location',
      motion: 'Motion',
      notifications: 'Notifications',
      promptResult: 'Prompt answer',
    },
  },
  {
    title: 'Data',
    conditions: { storage: 'Storage', healthStore: 'Health store' },
    actions: {
      'Sample history': (frame) => frame.relaunch({ history: 'sample', onboarding: 'done' }),
      'Long history': (frame) => frame.relaunch({ history: '120', onboarding: 'done' }),
      'No history': (frame) => frame.relaunch({ history: '0' }),
      'Repeat onboarding': (frame) =>
        frame.relaunch({ onboarding: 'pending', permissions: 'requestable' }),
    },
  },
  {
    title: 'Watch',
    conditions: { pairing: 'Pairing', appleWatch: 'Apple Watch' },
    actions: {
      'Pause on watch': (frame) => frame.getPhone()?.services.watchCompanion.sendCommand('pause'),
      'Resume on watch': (frame) => frame.getPhone()?.services.watchCompanion.sendCommand('resume'),
    },
  },
];

import { getCueText, type Language } from '../../model/cue';
import { SECOND_MS } from '../../model/time';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/subscription';
import type { WatchCommand, WatchCompanion, WatchSession } from '../../services/watchCompanion';
import { parseWatchMessage, type PhoneMessage } from './watchProtocol';

export const MAX_MESSAGE_AGE_MS = 15 * SECOND_MS;

/** The calls into HealthKit and react-native-watch-connectivity. */
export interface WatchLibrary {
  startWatchApp(): Promise<unknown>;
  getIsWatchAppInstalled(): Promise<boolean>;
  sendMessage(message: PhoneMessage, onReply: undefined, onError: () => void): void;
  addMessageListener(onMessage: (payload: unknown) => void): void;
}

export type HeartRateListener = (bpm: number, epochMs: number) => void;

export interface AppleWatch extends WatchCompanion {
  isAppInstalled(): Promise<boolean>;
  /** Rates arrive only while a session is open, since the session starts the watch's workout. */
  subscribeToHeartRate(onHeartRate: HeartRateListener): Unsubscribe;
}

interface OpenSession {
  display: PhoneMessage;
  onCommand(command: WatchCommand): void;
}

export function createAppleWatch(
  library: WatchLibrary,
  clock: Clock,
  getLanguage: () => Language,
): AppleWatch {
  const heartRateListeners = new Set<HeartRateListener>();
  let currentSession: OpenSession | null = null;

  function sendMessage(message: PhoneMessage): void {
    // Fails whenever the watch is unreachable. Its next display request makes up for the loss.
    library.sendMessage(message, undefined, () => {});
  }

  function handleMessage(payload: unknown): void {
    const message = parseWatchMessage(payload);
    // The library replays the messages that arrived before it had a listener.
    if (!message || clock.getEpochMs() - message.epochMs > MAX_MESSAGE_AGE_MS) return;

    switch (message.type) {
      case 'heartRate':
        return heartRateListeners.forEach((listener) => listener(message.bpm, message.epochMs));
      case 'command':
        return currentSession?.onCommand(message.command);
      case 'displayRequest':
        return sendMessage(currentSession?.display ?? { type: 'end' });
    }
  }

  function openSession(onCommand: OpenSession['onCommand']): WatchSession {
    const session: OpenSession = {
      display: { type: 'display', status: 'walking', sentence: '' },
      onCommand,
    };
    currentSession = session;
    // Rejects without a paired watch in range. A late watch joins through its display request.
    library.startWatchApp().catch(() => {});

    return {
      updateDisplay({ status, cue }) {
        const sentence = cue ? getCueText(cue, getLanguage()) : '';
        session.display = { type: 'display', status, sentence };
        if (currentSession === session) sendMessage(session.display);
      },
      playHaptic(kind) {
        if (currentSession === session) sendMessage({ type: 'haptic', kind });
      },
      close() {
        if (currentSession !== session) return;
        currentSession = null;
        sendMessage({ type: 'end' });
      },
    };
  }

  // Listens between walks too, so that a watch that missed `end` gets it on its next request.
  library.addMessageListener(handleMessage);

  return {
    isSupported: true,
    openSession,
    isAppInstalled: () => library.getIsWatchAppInstalled().catch(() => false),
    subscribeToHeartRate(onHeartRate) {
      heartRateListeners.add(onHeartRate);
      return () => heartRateListeners.delete(onHeartRate);
    },
  };
}

import type { HapticKind } from '../../src/services/haptics';
import type { WatchCommand, WatchCompanion, WatchDisplay } from '../../src/services/watchCompanion';
import { createEmitter } from './emitter';

export interface FakeWatchCompanion extends WatchCompanion {
  isSupported: boolean;
  display: WatchDisplay | null;
  readonly haptics: HapticKind[];
  sendCommand(command: WatchCommand): void;
  getSessionCount(): number;
}

export function createFakeWatchCompanion(): FakeWatchCompanion {
  const commands = createEmitter<WatchCommand>();
  const companion: FakeWatchCompanion = {
    isSupported: true,
    display: null,
    haptics: [],
    openSession: (onCommand) => ({
      updateDisplay: (display) => void (companion.display = display),
      playHaptic: (kind) => void companion.haptics.push(kind),
      close: commands.subscribe(onCommand),
    }),
    sendCommand: commands.emit,
    getSessionCount: commands.getSubscriberCount,
  };
  return companion;
}

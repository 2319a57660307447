import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { AudioInterruptions } from '../../src/services/audioInterruptions';
import type { BackgroundRuntime } from '../../src/services/backgroundRuntime';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

export interface FakeAudioInterruptions extends AudioInterruptions {
  setCallActive(isCallActive: boolean): void;
  disconnectHeadphones(): void;
  getSubscriberCount(): number;
}

export function createFakeAudioInterruptions(): FakeAudioInterruptions {
  const calls = createEmitter<boolean>();
  const disconnects = createEmitter();
  let isCallActive = false;
  return {
    isCallActive: () => isCallActive,
    subscribeToCalls: calls.subscribe,
    subscribeToHeadphoneDisconnect: disconnects.subscribe,
    setCallActive(value) {
      isCallActive = value;
      calls.emit(value);
    },
    disconnectHeadphones: disconnects.emit,
    getSubscriberCount: () => calls.getSubscriberCount() + disconnects.getSubscriberCount(),
  };
}

export interface FakeBackgroundRuntime extends BackgroundRuntime {
  isStarted: boolean;
}

export function createFakeBackgroundRuntime(): FakeBackgroundRuntime {
  const runtime: FakeBackgroundRuntime = {
    isStarted: false,
    start: () => void (runtime.isStarted = true),
    stop: () => void (runtime.isStarted = false),
  };
  return runtime;
}

export interface FakeKeyValueStore extends KeyValueStore {
  readonly items: Map<string, string>;
  isFull: boolean;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    items: new Map(),
    isFull: false,
    getItem: async (key) => store.items.get(key) ?? null,
    async setItem(key, value) {
      if (store.isFull) throw new Error(`disk is full; key "${key}" was not written`);
      store.items.set(key, value);
    },
  };
  return store;
}

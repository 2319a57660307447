/** HealthKit's startWatchApp and react-native-watch-connectivity, after WatchConnectivity.mm. */
export function createWatchSpy(clock) {
  const queuedPayloads = [];
  let listener = null;

  const spy = {
    isReachable: true,
    deliveredMessages: [],
    library: {
      startWatchApp: jest.fn(async () => {
        if (!spy.isReachable) throw new Error('Unable to launch watch app');
        return true;
      }),
      getIsWatchAppInstalled: jest.fn(async () => true),
      sendMessage: jest.fn((message, _onReply, onError) => {
        if (spy.isReachable) spy.deliveredMessages.push(message);
        else void Promise.resolve(new Error('Counterpart is not reachable')).then(onError);
      }),
      addMessageListener(onMessage) {
        listener = onMessage;
        void Promise.resolve().then(() => queuedPayloads.splice(0).forEach(onMessage));
      },
    },
    /** Queues the payload until there is a listener. */
    sendPayload(payload) {
      if (listener) listener(payload);
      else queuedPayloads.push(payload);
    },
    sendToPhone(fields, ageMs = 0) {
      spy.sendPayload({ epochMs: clock.getEpochMs() - ageMs, ...fields });
    },
    sendHeartRate: (bpm, ageMs = 0) => spy.sendToPhone({ type: 'heartRate', bpm }, ageMs),
  };
  return spy;
}

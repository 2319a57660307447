import type { Clock } from '../../services/clock';
import type { HeartFeed } from '../../services/heartFeed';
import type { Unsubscribe } from '../../services/subscription';
import type { AppleWatch } from './appleWatch';
import type { BluetoothCentral } from './bluetoothCentral';
import { subscribeToSensor } from './sensorConnection';

type Source = 'appleWatch' | 'sensor';

/** The first source to deliver a rate is the only one for that subscription; the other is released. */
export function createHeartFeed(
  appleWatch: Pick<AppleWatch, 'subscribeToHeartRate'>,
  central: BluetoothCentral,
  clock: Clock,
): HeartFeed {
  return {
    subscribe({ useAppleWatch, sensorId, convertToElapsedMs }, onSample) {
      const subscriptions = new Map<Source, Unsubscribe>();

      function releaseSources(retainedSource?: Source): void {
        for (const [source, unsubscribe] of subscriptions) {
          if (source === retainedSource) continue;
          subscriptions.delete(source);
          unsubscribe();
        }
      }

      function emitSample(source: Source, bpm: number, epochMs: number): void {
        releaseSources(source);
        onSample({ tMs: convertToElapsedMs(epochMs), bpm });
      }

      if (useAppleWatch) {
        subscriptions.set(
          'appleWatch',
          appleWatch.subscribeToHeartRate((bpm, epochMs) => emitSample('appleWatch', bpm, epochMs)),
        );
      }
      if (sensorId !== null) {
        subscriptions.set(
          'sensor',
          subscribeToSensor(central, clock, sensorId, (bpm) =>
            emitSample('sensor', bpm, clock.getEpochMs()),
          ),
        );
      }
      return () => releaseSources();
    },
  };
}

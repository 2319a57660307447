import { SECOND_MS } from '../../src/model/time';
import type { Services } from '../../src/services';
import type { Clock } from '../../src/services/clock';
import { createFakeLocationFeed, createFakeStepCounter } from '../../test/fakes/fakeSensors';
import type { ConditionStore } from '../conditions';
import {
  createSyntheticRoute,
  getSyntheticBpm,
  STEPS_PER_SECOND,
} from '../sampleData/syntheticWalker';
import { createScriptedHeartFeed } from '../standIns/scriptedHeartFeed';

const ROUTE_SEED = 3;
const LOOP_DURATION_S = 15 * 60;
const MEAN_BPM = { calm: 96, high: 140 };

/** Feeds one synthetic walker to the sensors that the conditions and permissions allow. */
export function startPreviewSensors(
  clock: Clock,
  conditionStore: ConditionStore,
): Pick<Services, 'heartFeed' | 'locationFeed' | 'stepCounter'> {
  const heartFeed = createScriptedHeartFeed(clock);
  const locationFeed = createFakeLocationFeed();
  const stepCounter = createFakeStepCounter();
  const getPosition = createSyntheticRoute(ROUTE_SEED, LOOP_DURATION_S);
  let walkedSeconds = 0;

  function updateSensors(): void {
    const { heartRate, location, motion, route, steps } = conditionStore.getState();
    const hasSteps = steps === 'on' && motion === 'granted';
    stepCounter.totalStepCount = hasSteps ? Math.round(walkedSeconds * STEPS_PER_SECOND) : null;
    heartFeed.setBpm(
      heartRate === 'none' ? null : getSyntheticBpm(MEAN_BPM[heartRate], walkedSeconds),
    );
    if (route === 'on' && location === 'granted') {
      locationFeed.emit({ ...getPosition(walkedSeconds), epochMs: clock.getEpochMs() });
    }
  }

  updateSensors();
  clock.startInterval(SECOND_MS, () => {
    walkedSeconds += 1;
    updateSensors();
  });
  return { heartFeed, locationFeed, stepCounter };
}

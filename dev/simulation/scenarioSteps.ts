import type { Scenario, ScenarioAction } from './scenario';
import type { SimulatedPhone } from './simulatedPhone';

export interface ScenarioStep {
  atMs: number;
  run(phone: SimulatedPhone): void | Promise<void>;
}

type TimedAction = Extract<ScenarioAction, { durationMs: number }>;

/** Faults of one type may overlap, so the fault ends only when none of them covers `timeMs`. */
function isFaultActive(actions: ScenarioAction[], type: TimedAction['type'], timeMs: number) {
  return actions.some(
    (action) =>
      action.type === type && action.atMs < timeMs && timeMs < action.atMs + action.durationMs,
  );
}

function createFaultEndStep(action: TimedAction, actions: ScenarioAction[]): ScenarioStep {
  const atMs = action.atMs + action.durationMs;
  return {
    atMs,
    async run(phone) {
      if (isFaultActive(actions, action.type, atMs)) return;
      if (action.type === 'failWrites') phone.services.database.isFull = false;
      if (action.type === 'kill' && !phone.isRunning()) await phone.launch();
    },
  };
}

function applyAction(action: ScenarioAction, phone: SimulatedPhone): void {
  const controller = phone.isRunning() ? phone.application.walkController : undefined;
  switch (action.type) {
    case 'pause':
      return controller?.pauseWalk();
    case 'resume':
      return controller?.resumeWalk();
    case 'rest':
      return controller?.startRest(action.minutes);
    case 'end':
      return controller?.endWalk();
    case 'suspend':
      return phone.services.clock.suspendTicks(action.durationMs);
    case 'kill':
      return phone.kill();
    case 'failWrites':
      phone.services.database.isFull = true;
      return;
    case 'shiftWallClock':
      return phone.services.clock.shiftWallClock(action.offsetMs);
  }
}

/** A negative `tMs` is a cached reading from before the walk, which arrives at Start. */
function createReadingStep(
  tMs: number,
  emitReading: (phone: SimulatedPhone, ageMs: number) => void,
): ScenarioStep {
  const atMs = Math.max(tMs, 0);
  return { atMs, run: (phone) => emitReading(phone, atMs - tMs) };
}

/** In time order. At one time, a fault ends first, then actions run, then fixes and samples. */
export function createScenarioSteps(scenario: Scenario): ScenarioStep[] {
  const { routePoints, heartSamples } = scenario;
  const actions = scenario.actions.toSorted((a, b) => a.atMs - b.atMs);
  const steps: ScenarioStep[] = [
    ...actions.flatMap((action): ScenarioStep[] => [
      { atMs: action.atMs, run: (phone) => applyAction(action, phone) },
      ...('durationMs' in action ? [createFaultEndStep(action, actions)] : []),
    ]),
    ...routePoints.map(({ tMs, ...position }) =>
      createReadingStep(tMs, (phone, ageMs) => phone.emitFix(position, ageMs)),
    ),
    ...heartSamples.map(({ tMs, bpm }) =>
      createReadingStep(tMs, (phone, ageMs) => phone.services.heartFeed.emitBpm(bpm, ageMs)),
    ),
  ];
  return steps.sort((a, b) => a.atMs - b.atMs);
}

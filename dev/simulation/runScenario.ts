import { MINUTE_MS } from '../../src/model/time';
import type { WalkRecord } from '../../src/model/walk';
import { ScenarioError, type Scenario } from './scenario';
import { createScenarioSteps, type ScenarioStep } from './scenarioSteps';
import { SimulatedPhone } from './simulatedPhone';

/** Longer than any walk can last after its last input, unless it is open and still walking. */
const MAX_REMAINING_MS = 90 * MINUTE_MS;
/** Fixed, so that one scenario always gives the same output. */
const WALK_ID = '00000000-0000-4000-8000-000000000000';

/** Starts the walk at monotonic time 0, and runs `steps` and then every remaining timer. */
export async function runSteps(
  phone: SimulatedPhone,
  { plannedMinutes, spacing }: Pick<Scenario, 'plannedMinutes' | 'spacing'>,
  steps: readonly ScenarioStep[],
): Promise<void> {
  const { clock } = phone.services;
  await phone.launch();
  phone.application.walkController.startWalk(plannedMinutes, spacing);
  for (const step of steps) {
    await clock.advanceUntil(step.atMs);
    await step.run(phone);
  }
  await clock.advanceBy(MAX_REMAINING_MS);
}

function formatOutput(phone: SimulatedPhone, record: WalkRecord) {
  const { healthStore, statisticsClient, database } = phone.services;
  const { walk } = record;
  const addWalkId = <Row>(rows: Row[]) => rows.map((row) => ({ walkId: walk.id, ...row }));
  const formatDate = (epochMs: number) => new Date(epochMs).toISOString();
  return {
    walk: {
      ...walk,
      startedAt: formatDate(walk.startedAt),
      endedAt: walk.endedAt === null ? null : formatDate(walk.endedAt),
      checkpointedAt: formatDate(walk.checkpointedAt),
    },
    phaseSpans: addWalkId(record.phaseSpans),
    events: addWalkId(record.events),
    routePoints: addWalkId(record.routePoints),
    heartSamples: addWalkId(record.heartSamples),
    playedCues: phone
      .getPlayedClips()
      .map(({ startMs, cue: { id, kind, phase } }) => ({ atMs: startMs, id, kind, phase })),
    healthCalls: healthStore.calls,
    statisticsPosts: statisticsClient.posts,
    transactionCount: database.transactionCount,
  };
}

type SimulationOutput = ReturnType<typeof formatOutput>;

export async function runScenario(scenario: Scenario): Promise<SimulationOutput> {
  const phone = new SimulatedPhone({ seed: scenario.seed, settings: scenario.settings });
  phone.services.randomSource.createUuid = () => WALK_ID;
  try {
    await runSteps(phone, scenario, createScenarioSteps(scenario));
    const [record] = await phone.readStoredRecords();
    if (!record) throw new Error('the checkpoint at Start stored no walk');
    if (record.walk.endedAt === null) {
      throw new ScenarioError('actions: plannedMinutes is null, and no "end" action ends the walk');
    }
    return formatOutput(phone, record);
  } finally {
    phone.services.database.dispose();
  }
}

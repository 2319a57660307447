import { runScenario } from '../../dev/simulation/runScenario';
import { parseScenario } from '../../dev/simulation/scenario';
import { SimulatedPhone } from '../../dev/simulation/simulatedPhone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** Runs a whole scenario, and returns what `npm run simulate` prints. */
export const simulateWalk = (scenario) => runScenario(parseScenario(scenario));

export async function launchPhone(options = {}) {
  const phone = new SimulatedPhone(options);
  await phone.launch();
  return phone;
}

/** For a test that acts on, or inspects, a walk while it runs. */
export async function startWalk({ plannedMinutes = 10, spacing = 'normal', ...options } = {}) {
  const phone = await launchPhone(options);
  phone.application.walkController.startWalk(plannedMinutes, spacing);
  await phone.services.clock.advanceBy(0);
  return phone;
}

export const getWalkState = (phone) => phone.application.walkController.store.getState();
export const getToasts = (phone) => phone.application.toasts.store.getState().queue;
export const readLastRecord = async (phone) => (await phone.readStoredRecords()).at(-1);

export const selectEvents = ({ events }, ...types) =>
  events.filter(({ type }) => types.includes(type));

export const getEventTimes = (record, ...types) =>
  selectEvents(record, ...types).map(({ atMs }) => atMs);

export const selectSpans = ({ phaseSpans }, phase) =>
  phaseSpans.filter((span) => span.phase === phase).map(({ startMs, endMs }) => [startMs, endMs]);

export const sumSpanDurations = (spans) =>
  spans.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);

export const getIntervals = (times) => times.slice(1).map((time, index) => time - times[index]);

export function createHeartSamples(bpm, fromMs, toMs, periodMs = SECOND) {
  const length = Math.floor((toMs - fromMs) / periodMs) + 1;
  return Array.from({ length }, (_, index) => ({ tMs: fromMs + index * periodMs, bpm }));
}

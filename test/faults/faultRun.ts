import { runSteps } from '../../dev/simulation/runScenario';
import { parseScenario } from '../../dev/simulation/scenario';
import { createScenarioSteps } from '../../dev/simulation/scenarioSteps';
import { SECOND } from '../support/walkHarness';
import { applyDeviceChange, FAULT_PERIOD_MS } from './faultPlan';
import { MonitoredPhone } from './monitoredPhone';

const PROBE_INTERVAL_MS = 2 * SECOND;

function countHeldResources(services) {
  return {
    timers: services.clock.getTimerCount(),
    players: services.audioOutput.getOpenPlayerCount(),
    audioSessions: services.audioOutput.getOpenSessionCount(),
    utterances: Number(services.speechSynthesizer.isSpeaking()),
    interruptionSubscriptions: services.audioInterruptions.getSubscriberCount(),
    locationSubscriptions: services.locationFeed.getSubscriberCount(),
    heartSubscriptions: services.heartFeed.getSubscriberCount(),
    watchSessions: services.watchCompanion.getSessionCount(),
    backgroundRuntimes: Number(services.backgroundRuntime.isStarted),
    notices: Number(Boolean(services.notifier.calls.at(-1))),
  };
}

export async function runFaultPlan({ plannedMinutes, spacing, seed, settings, ...plan }) {
  // The second End ends an open walk whose first End fell into a kill.
  const ends = [plan.endMs, FAULT_PERIOD_MS].map((atMs) => ({ atMs, type: 'end' }));
  const scenario = parseScenario({
    plannedMinutes,
    spacing,
    actions: [...plan.incidents.flat(), ...ends],
  });
  const phone = new MonitoredPhone({ seed, settings }, scenario.actions, plan.bpm);

  const probes = Array.from({ length: FAULT_PERIOD_MS / PROBE_INTERVAL_MS }, (_, index) => ({
    atMs: index * PROBE_INTERVAL_MS,
    run: () => phone.probeDucking(),
  }));
  const deviceSteps = plan.deviceChanges.map((change) => ({
    atMs: change.atMs,
    run: () => applyDeviceChange(phone.services, change),
  }));
  const returnToForeground = {
    atMs: 2 * FAULT_PERIOD_MS,
    run: () => phone.services.appLifecycle.setForeground(true),
  };
  const steps = [...createScenarioSteps(scenario), ...deviceSteps, ...probes, returnToForeground];
  await runSteps(
    phone,
    scenario,
    steps.sort((a, b) => a.atMs - b.atMs),
  );

  const { healthStore, statisticsClient, database } = phone.services;
  const result = {
    records: await phone.readStoredRecords(),
    lossPerKillMs: phone.lossPerKillMs,
    voices: phone.getVoices(),
    longestSilentDuckingProbeCount: Math.max(...phone.silentDuckingProbeCounts),
    wasKilledWhileUnwritable: phone.wasKilledWhileUnwritable,
    healthMethods: healthStore.calls.map(({ method }) => method),
    statisticsPostCount: statisticsClient.posts.length,
    heldResources: countHeldResources(phone.services),
  };
  database.dispose();
  return result;
}

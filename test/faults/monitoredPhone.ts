import { SimulatedPhone } from '../../dev/simulation/simulatedPhone';
import { DEFAULT_SETTINGS } from '../../src/settings/settingsSchema';
import { SECOND } from '../support/walkHarness';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND;

/** The last time up to `timeMs` that followed a whole checkpoint interval without a blocking fault. */
function findLastWritableMs(actions, timeMs) {
  const blockingFault = actions.find(
    ({ type, atMs, durationMs }) =>
      ['suspend', 'failWrites'].includes(type) &&
      atMs < timeMs &&
      atMs + durationMs + CHECKPOINT_INTERVAL_MS >= timeMs,
  );
  return blockingFault ? findLastWritableMs(actions, blockingFault.atMs) : timeMs;
}

/** Collects, across its launches, what the invariants are asserted on. */
export class MonitoredPhone extends SimulatedPhone {
  lossPerKillMs = [];
  silentDuckingProbeCounts = [0];
  wasKilledWhileUnwritable = false;
  private voicesOfKilledProcesses = [];
  private probedVoiceCount = 0;
  private launchMs = 0;
  private getElapsedMs = null;

  constructor(
    options,
    private actions,
    private bpm,
  ) {
    super(options);
  }

  launch() {
    this.observeLaunch();
    return super.launch();
  }

  kill() {
    this.observeKill();
    super.kill();
  }

  /** Every clip and utterance, in time order. */
  getVoices() {
    const voices = [...this.voicesOfKilledProcesses, ...this.getProcessVoices()];
    return voices.sort((a, b) => a.startMs - b.startMs || a.endMs - b.endMs);
  }

  /** The heart feed's options are the one place that exposes the running walk's elapsed time. */
  private observeLaunch() {
    const { heartFeed, clock } = this.services;
    const { subscribe } = heartFeed;
    this.launchMs = clock.getMonotonicMs();
    heartFeed.setBpm(this.bpm);
    heartFeed.subscribe = (options, onSample) => {
      this.getElapsedMs = () => options.convertToElapsedMs(clock.getEpochMs());
      return subscribe(options, onSample);
    };
  }

  private observeKill() {
    const { clock, database, heartFeed } = this.services;
    const nowMs = clock.getMonotonicMs();
    const writableMs = findLastWritableMs(this.actions, nowMs);
    this.wasKilledWhileUnwritable ||= writableMs < nowMs;
    this.voicesOfKilledProcesses.push(...this.getProcessVoices());

    const isWalkRunning = heartFeed.getSubscriberCount() > 0;
    if (!isWalkRunning || writableMs <= this.launchMs + CHECKPOINT_INTERVAL_MS) return;
    // Samples are 1 s apart, so the stored ones cover up to 1 s after the last of them.
    const [{ storedMs }] = database.query(
      'SELECT min(elapsedMs, (SELECT max(tMs) FROM HeartSample) + 1000) AS storedMs FROM Walk',
    );
    this.lossPerKillMs.push(this.getElapsedMs() - (nowMs - writableMs) - storedMs);
  }

  private getProcessVoices() {
    const { audioOutput, speechSynthesizer, clock } = this.services;
    return [...audioOutput.playedClips, ...speechSynthesizer.spokenUtterances].map(
      ({ startMs, endMs }) => ({ startMs, endMs: endMs ?? clock.getMonotonicMs() }),
    );
  }

  probeDucking() {
    const { audioOutput, speechSynthesizer } = this.services;
    const isVoicePlaying =
      audioOutput.playedClips.at(-1)?.endMs === null || speechSynthesizer.isSpeaking();
    const isDucked =
      audioOutput.isMusicDucked() ||
      audioOutput
        .getPlayingLoops()
        .some(({ sound, volume }) => sound !== 'silence' && volume === DEFAULT_SETTINGS.duckVol);
    const counts = this.silentDuckingProbeCounts;
    // A cue that fails at once also ducks, briefly, so each new cue restarts the count.
    const voiceCount = audioOutput.playedClips.length + speechSynthesizer.spokenUtterances.length;
    const previousCount = voiceCount === this.probedVoiceCount ? counts.at(-1) : 0;
    counts.push(isDucked && !isVoicePlaying ? previousCount + 1 : 0);
    this.probedVoiceCount = voiceCount;
  }
}

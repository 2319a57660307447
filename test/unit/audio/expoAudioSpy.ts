const SESSION_CALL_MS = 10;

/** Models expo-audio 57's AudioPlayer.swift and AudioPlayer.kt. A released player throws. */
function createPlayerSpy(device, asset, options) {
  const listeners = new Set();
  const state = { asset, options, volume: 1, loop: false, playing: false, isReleased: false };
  const finishWith = (status) => {
    state.playing = false;
    listeners.forEach((listener) => listener({ didJustFinish: false, error: null, ...status }));
  };
  const methods = {
    play() {
      state.playing = device.startPlayback();
    },
    addListener: (_, listener) => listeners.add(listener),
    removeAllListeners: () => listeners.clear(),
    remove() {},
    release: () => Object.assign(state, { isReleased: true, playing: false }),
  };
  Object.assign(state, {
    finish() {
      finishWith({ didJustFinish: true });
      device.handlePlaybackEnd();
    },
    // A player that never started reports no change of `isPlaying`, so Android keeps its focus.
    fail: () => finishWith({ error: 'Source error' }),
  });
  const assertUnreleased = () => {
    if (state.isReleased) throw new Error('Cannot use shared object that was already released');
  };
  const player = new Proxy(state, {
    get: (_, key) => (assertUnreleased(), methods[key] ?? state[key]),
    set: (_, key, value) => (assertUnreleased(), Reflect.set(state, key, value)),
  });
  return { state, player };
}

/** Models the audio session of expo-audio 57's AudioModule.swift and AudioModule.kt. */
export function createExpoAudioSpy(platform, { clock, audioInterruptions }) {
  const isIos = platform === 'ios';
  const spy = {
    players: [],
    calls: [],
    modes: [],
    /** Entries of `calls`. Each rejects once per occurrence. */
    rejections: [],
    openTaskIds: new Set(),
    /** iOS: the session is active. Android: audio is enabled. */
    isActive: !isIos,
    /** iOS refuses to activate the session. */
    isInterrupted: false,
    /** Android: another app holds audio focus. expo-audio then skips `abandonAudioFocusRequest`. */
    isFocusLost: false,
    /** Android: `setAudioModeAsync` called `setSpeakerphoneOn(true)` during a call. */
    wasCallRoutedToSpeaker: false,
    isMusicDucked: false,
    wasMusicStopped: false,
    getPlayers: (asset) => spy.players.filter((player) => player.asset === asset),
    getPlayingAssets: () => spy.players.filter(({ playing }) => playing).map(({ asset }) => asset),
    getOpenPlayerCount: () => spy.players.filter(({ isReleased }) => !isReleased).length,
    pauseAllPlayers: () => spy.players.forEach((player) => (player.playing = false)),
  };
  let interruptionMode = null;
  let nextTaskId = 1;

  function claimAudio() {
    if (interruptionMode === null) spy.wasMusicStopped = true;
    if (interruptionMode === 'duckOthers') spy.isMusicDucked = true;
  }

  function activateIosSession() {
    if (spy.isInterrupted) throw new Error('Session activation failed');
    if (!spy.isActive) claimAudio();
    spy.isActive = true;
  }

  const device = {
    startPlayback() {
      if (isIos) activateIosSession();
      else if (spy.isActive) claimAudio();
      return spy.isActive;
    },
    handlePlaybackEnd() {
      if (!isIos && spy.getPlayingAssets().length === 0) spy.isMusicDucked = false;
    },
  };

  async function runSessionCall(name) {
    spy.calls.push(name);
    await new Promise((resolve) => clock.startTimeout(SESSION_CALL_MS, resolve));
    const rejectionIndex = spy.rejections.indexOf(name);
    if (rejectionIndex === -1) return;
    spy.rejections.splice(rejectionIndex, 1);
    throw new Error(`${name} failed`);
  }

  spy.library = {
    createAudioPlayer(asset, options) {
      const { state, player } = createPlayerSpy(device, asset, options);
      spy.players.push(state);
      return player;
    },
    async setAudioModeAsync(mode) {
      await runSessionCall(mode.interruptionMode);
      spy.modes.push(mode);
      if (!isIos && audioInterruptions.isCallActive()) spy.wasCallRoutedToSpeaker = true;
      interruptionMode = mode.interruptionMode;
    },
    async setIsAudioActiveAsync(isActive) {
      await runSessionCall(isActive ? 'activate' : 'deactivate');
      if (isActive && isIos) activateIosSession();
      spy.isActive = isActive;
      if (isActive) return;
      spy.pauseAllPlayers();
      if (!spy.isFocusLost) spy.isMusicDucked = false;
    },
  };

  spy.backgroundTasks = {
    beginBackgroundTask() {
      spy.openTaskIds.add(nextTaskId);
      return nextTaskId++;
    },
    endBackgroundTask: (id) => spy.openTaskIds.delete(id),
  };
  return spy;
}

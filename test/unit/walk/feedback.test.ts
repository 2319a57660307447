import {
  getWalkState,
  launchPhone,
  MINUTE,
  readLastRecord,
  SECOND,
  selectEvents,
  startWalk,
} from '../../support/walkHarness';

const getHapticKinds = (phone) => phone.services.haptics.played.map(({ kind }) => kind);

describe('haptics', () => {
  test('accompany each cue, and differ for slowDown', async () => {
    const phone = await startWalk();
    phone.services.heartFeed.setBpm(140);
    await phone.services.clock.advanceBy(40 * SECOND);

    expect(getHapticKinds(phone)).toEqual(['cue', 'slowDown', 'cue']);
  });

  test('reach the watch too', async () => {
    const phone = await startWalk();

    expect(phone.services.watchCompanion.haptics).toEqual(['cue']);
  });

  test('reach neither the phone nor the watch when turned off', async () => {
    const phone = await startWalk({ settings: { haptics: false } });
    phone.application.walkController.pauseWalk();
    phone.application.walkController.startRest(1);
    await phone.services.clock.advanceBy(MINUTE);

    expect([...getHapticKinds(phone), ...phone.services.watchCompanion.haptics]).toEqual([]);
  });
});

describe('disconnecting headphones', () => {
  async function disconnectHeadphones() {
    const phone = await startWalk();
    await phone.services.clock.advanceBy(SECOND);
    phone.services.audioInterruptions.disconnectHeadphones();
    await phone.services.clock.advanceBy(SECOND);
    return phone;
  }

  test('pauses the walk', async () => {
    expect(getWalkState(await disconnectHeadphones())).toMatchObject({
      status: 'paused',
      pauseReason: 'headphones',
    });
  });

  test('stops the clip', async () => {
    expect((await disconnectHeadphones()).getPlayedClips()).toMatchObject([{ endMs: SECOND }]);
  });

  test('plays a haptic', async () => {
    expect(getHapticKinds(await disconnectHeadphones())).toEqual(['cue', 'pause']);
  });

  test('changes the notice to paused', async () => {
    expect((await disconnectHeadphones()).services.notifier.calls).toEqual(['running', 'paused']);
  });
});

test('cues that are due during a call neither play nor follow it', async () => {
  const phone = await startWalk();
  const { clock, audioInterruptions } = phone.services;
  await clock.advanceBy(20 * SECOND);
  audioInterruptions.setCallActive(true);
  await clock.advanceBy(26 * SECOND);
  audioInterruptions.setCallActive(false);
  await clock.advanceBy(14 * SECOND);

  expect(phone.getPlayedClips().map(({ startMs }) => startMs)).toEqual([0, MINUTE]);
});

test.each(['fail', 'throwOnPlay'])(
  'a clip that does %s still shows its sentence',
  async (behavior) => {
    const phone = await startWalk();
    phone.services.audioOutput.setClipBehavior(behavior);
    await phone.services.clock.advanceBy(30 * SECOND);

    expect(getWalkState(phone).cue).toMatchObject({ phase: 'settling', step: 1 });
  },
);

test('the stop-and-look sentence stays for the whole station', async () => {
  const phone = await startWalk({ plannedMinutes: 15, spacing: 'frequent' });
  await phone.services.clock.advanceBy(524 * SECOND);

  expect(getWalkState(phone).cue).toMatchObject({ phase: 'station', step: 0 });
});

test('a skipped rest counts as a rest', async () => {
  const phone = await startWalk();
  const { walkController } = phone.application;
  walkController.pauseWalk();
  walkController.startRest(3);
  await phone.services.clock.advanceBy(2 * SECOND);
  walkController.skipRest();
  await phone.services.clock.advanceBy(0);

  expect(selectEvents(await readLastRecord(phone), 'restStart', 'restEnd')).toMatchObject([
    { atMs: 0, value: '3' },
    { atMs: 2 * SECOND },
  ]);
});

describe('the watch', () => {
  test('shows the current sentence', async () => {
    const phone = await startWalk();

    expect(phone.services.watchCompanion.display).toEqual({
      status: 'walking',
      cue: getWalkState(phone).cue,
    });
  });

  test('pauses and resumes the walk', async () => {
    const phone = await startWalk();
    phone.services.watchCompanion.sendCommand('pause');
    phone.services.watchCompanion.sendCommand('resume');
    await phone.services.clock.advanceBy(0);

    expect(selectEvents(await readLastRecord(phone), 'pause', 'resume')).toHaveLength(2);
  });

  test('is not started when Use Apple Watch is off', async () => {
    const phone = await startWalk({ settings: { useAppleWatch: false } });

    expect(phone.services.watchCompanion.getSessionCount()).toBe(0);
  });
});

describe('in the background', () => {
  test('the store is not updated', async () => {
    const phone = await startWalk();
    const onChange = jest.fn();
    phone.application.walkController.store.subscribe(onChange);
    phone.services.appLifecycle.setForeground(false);
    await phone.services.clock.advanceBy(11 * MINUTE);

    expect(onChange).not.toHaveBeenCalled();
  });

  test('the store catches up on return, even without a tick', async () => {
    const phone = await startWalk();
    phone.services.appLifecycle.setForeground(false);
    phone.services.clock.suspendTicks(10 * MINUTE);
    await phone.services.clock.advanceBy(4 * MINUTE);
    phone.services.appLifecycle.setForeground(true);

    expect(getWalkState(phone).phase).toBe('body');
  });

  test('one minute takes 12 write transactions', async () => {
    const phone = await startWalk();
    const { appLifecycle, heartFeed, database, clock } = phone.services;
    appLifecycle.setForeground(false);
    heartFeed.setBpm(90);
    database.transactionCount = 0;
    await clock.advanceBy(MINUTE);

    expect(database.transactionCount).toBe(12);
  });
});

describe('while the statistics post is pending', () => {
  async function finishWithPendingPost() {
    const phone = await launchPhone();
    const { clock, statisticsClient } = phone.services;
    statisticsClient.postStatistics = () =>
      new Promise((resolve) => clock.startTimeout(5000, resolve));
    phone.application.walkController.startWalk(10, 'normal');
    await clock.advanceBy(10 * MINUTE + SECOND);
    return phone;
  }

  test('the background runtime stays started', async () => {
    expect((await finishWithPendingPost()).services.backgroundRuntime.isStarted).toBe(true);
  });

  test('a new walk keeps the background runtime after the post ends', async () => {
    const phone = await finishWithPendingPost();
    phone.application.walkController.startWalk(10, 'normal');
    await phone.services.clock.advanceBy(MINUTE);

    expect(phone.services.backgroundRuntime.isStarted).toBe(true);
  });
});

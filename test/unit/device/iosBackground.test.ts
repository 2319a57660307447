import { createBackgroundTaskRuntime } from '../../../src/device/ios/backgroundRuntime';
import { createLocalNotifier } from '../../../src/device/ios/notifier';
import { initializeI18n } from '../../../src/i18n/i18n';
import { createFakeAppLifecycle } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createIosRuntimeSpy } from './spies/walkRuntime';

function createFixture() {
  const system = { clock: createVirtualClock(), appLifecycle: createFakeAppLifecycle() };
  return { ...system, ...createIosRuntimeSpy(system) };
}

beforeAll(() => initializeI18n('en-US'));

describe('background task', () => {
  it('is still open at the end of a long walk', async () => {
    const fixture = createFixture();
    createBackgroundTaskRuntime(fixture).start();
    await fixture.clock.advanceBy(30 * 60_000 + 5000);
    expect(fixture.state.openTaskIds.size).toBe(1);
  });

  it('is ended and no longer renewed after the stop', async () => {
    const fixture = createFixture();
    const backgroundRuntime = createBackgroundTaskRuntime(fixture);
    backgroundRuntime.start();
    await fixture.clock.advanceBy(15_000);
    backgroundRuntime.stop();
    await fixture.clock.advanceBy(10_000);
    expect(fixture.state.openTaskIds.size).toBe(0);
  });

  it('is not duplicated by a repeated start', () => {
    const fixture = createFixture();
    const backgroundRuntime = createBackgroundTaskRuntime(fixture);
    backgroundRuntime.start();
    backgroundRuntime.start();
    expect(fixture.state.openTaskIds.size).toBe(1);
  });

  it('opens again for a walk that starts right after a stop', () => {
    const fixture = createFixture();
    const backgroundRuntime = createBackgroundTaskRuntime(fixture);
    backgroundRuntime.start();
    backgroundRuntime.stop();
    backgroundRuntime.start();
    expect([...fixture.state.openTaskIds]).toEqual([2]);
  });
});

describe('notice', () => {
  function startLockedWalk() {
    const fixture = createFixture();
    const notifier = createLocalNotifier(fixture);
    notifier.showNotice('running');
    fixture.appLifecycle.setForeground(false);
    return { ...fixture, notifier };
  }

  it('appears when the phone is locked', () => {
    expect(startLockedWalk().state.notice.title).toBe('Your walk is still running');
  });

  it('is replaced when the walk pauses while locked', () => {
    const { notifier, state } = startLockedWalk();
    notifier.showNotice('paused');
    expect(state.notice.title).toBe('Your walk is paused');
  });

  it('is removed when the app returns', () => {
    const { appLifecycle, state } = startLockedWalk();
    appLifecycle.setForeground(true);
    expect(state.notice).toBeNull();
  });

  it('is removed when the walk ends while locked', () => {
    const { notifier, state } = startLockedWalk();
    notifier.hideNotice();
    expect(state.notice).toBeNull();
  });

  it('does not return when the phone is locked after the walk', () => {
    const { notifier, appLifecycle, state } = startLockedWalk();
    notifier.hideNotice();
    appLifecycle.setForeground(false);
    expect(state.notice).toBeNull();
  });

  it('is removed at launch when a killed process left it', () => {
    const fixture = createFixture();
    fixture.state.notice = { title: 'Your walk is still running' };
    createLocalNotifier(fixture);
    expect(fixture.state.notice).toBeNull();
  });
});

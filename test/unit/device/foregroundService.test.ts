import { createForegroundService } from '../../../src/device/android/foregroundService';
import { initializeI18n } from '../../../src/i18n/i18n';
import { createFakeAppLifecycle } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createAndroidRuntimeSpy } from './spies/walkRuntime';

function createFixture(languageTag = 'en-US') {
  initializeI18n(languageTag);
  const system = { clock: createVirtualClock(), appLifecycle: createFakeAppLifecycle() };
  const spy = createAndroidRuntimeSpy(system);
  const service = createForegroundService({ ...system, runtime: spy.runtime });
  return { ...system, ...spy, service };
}

it('starts the service with the running notice', () => {
  const { service, state } = createFixture();
  service.start();
  expect(state.notice.title).toBe('Your walk is still running');
});

it('shows the notice in the interface language', () => {
  const { service, state } = createFixture('ko-KR');
  service.start();
  service.showNotice('paused');
  expect(state.notice).toMatchObject({
    title: '걷기를 잠시 멈췄어요',
    channelName: '진행 중인 걷기',
  });
});

it('renews the wake lock every minute', async () => {
  const { service, state, clock } = createFixture();
  service.start();
  await clock.advanceBy(30 * 60_000);
  expect(state.renewalCount).toBe(30);
});

it('releases everything when stopped at once', () => {
  const { service, state, clock } = createFixture();
  service.start();
  service.stop();
  expect(state).toMatchObject({ notice: null, stepCount: null });
  expect(clock.getTimerCount()).toBe(0);
});

it('leaves no timer behind after a repeated start', () => {
  const { service, clock } = createFixture();
  service.start();
  service.start();
  service.stop();
  expect(clock.getTimerCount()).toBe(0);
});

it('does not carry a paused notice into the next walk', () => {
  const { service, state } = createFixture();
  service.start();
  service.showNotice('paused');
  service.stop();
  service.start();
  expect(state.notice.title).toBe('Your walk is still running');
});

it('retries a refused start when the app returns to the foreground', () => {
  const { service, state, appLifecycle } = createFixture();
  appLifecycle.setForeground(false);
  service.start();
  expect(state.notice).toBeNull();
  appLifecycle.setForeground(true);
  expect(state.notice).not.toBeNull();
});

it('retries a refused start with the current notice', () => {
  const { service, state, appLifecycle } = createFixture();
  appLifecycle.setForeground(false);
  service.start();
  service.showNotice('paused');
  appLifecycle.setForeground(true);
  expect(state.notice.title).toBe('Your walk is paused');
});

it('does not start again on a foreground event after the stop', () => {
  const { service, state, appLifecycle } = createFixture();
  service.start();
  service.stop();
  appLifecycle.setForeground(true);
  expect(state.notice).toBeNull();
});

it('starts the step sensor once its permission is granted during the walk', () => {
  const { service, state, appLifecycle } = createFixture();
  state.isMotionGranted = false;
  service.start();
  state.isMotionGranted = true;
  appLifecycle.setForeground(true);
  expect(state.stepCount).toBe(0);
});

import { router } from 'expo-router';
import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { MINUTE_MS } from '../../src/model/time';
import { bindAuxiliaryVerb } from '../../src/screens/walk/bindAuxiliaryVerb';
import { HOLD_DURATION_MS } from '../../src/screens/walk/HoldToPause';
import { advanceAnimations } from './renderApp';
import {
  countAnimationFrames,
  holdPauseButton,
  layOutLandscape,
  pressButton,
  renderWalk,
  setForeground,
} from './walkActions';

const getVisibleTexts = () => screen.getAllByText(/./).map((text) => text.props.children);
const getPauseButton = () => screen.getByRole('button', { name: 'Pause' });

describe('the sentence', () => {
  test('is the only text beside the pause caption, and has no numbers', async () => {
    const { getWalkState } = await renderWalk();

    expect(getVisibleTexts()).toEqual([getWalkState().cue?.textEn, 'Hold to pause']);
    expect(screen.queryByText(/\d/)).toBeNull();
  });

  test('is Korean on a Korean phone', async () => {
    const { getWalkState } = await renderWalk({ languageTag: 'ko-KR' });

    expect(screen.getByText(getWalkState().cue.textKo)).toBeOnTheScreen();
  });

  test('keeps a Korean auxiliary with its verb', () => {
    expect(bindAuxiliaryVerb('숨을 느껴 보세요.')).toBe('숨을 느껴\u00A0보세요.');
  });

  test('replaces the previous one once the fade has ended', async () => {
    const { getWalkState, advanceClock } = await renderWalk();
    const firstSentence = getWalkState().cue.textEn;

    await advanceClock(30_000);
    await advanceAnimations();

    expect(screen.getByText(getWalkState().cue.textEn)).toBeOnTheScreen();
    expect(screen.queryByText(firstSentence, { includeHiddenElements: true })).toBeNull();
  });
});

describe('hold to pause', () => {
  const holdFor = (duration) =>
    userEvent
      .setup({ advanceTimers: jest.advanceTimersByTime })
      .longPress(getPauseButton(), { duration });

  test('pauses after the full hold', async () => {
    await renderWalk();

    await holdFor(HOLD_DURATION_MS + 50);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('shows a hint and keeps walking after a shorter hold', async () => {
    const { getWalkState } = await renderWalk();

    await holdFor(HOLD_DURATION_MS - 50);

    expect(screen.getByText('Keep holding until the ring fills')).toBeOnTheScreen();
    expect(getWalkState().status).toBe('walking');
  });

  test('hides the hint after 3 s', async () => {
    await renderWalk();
    pressButton('Pause');

    await advanceAnimations(3000);

    expect(screen.getByText('Hold to pause')).toBeOnTheScreen();
  });

  test.each([
    ['accessibilityAction', { nativeEvent: { actionName: 'activate' } }],
    ['accessibilityTap', undefined],
  ])('pauses without a hold on a screen reader %s', async (eventName, event) => {
    const { getWalkState } = await renderWalk();

    fireEvent(getPauseButton(), eventName, event);

    expect(getWalkState().status).toBe('paused');
  });
});

describe('going back', () => {
  function goBack() {
    act(() => {
      if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
      else router.back();
    });
  }

  test('from Walk opens Pause', async () => {
    await renderWalk();

    goBack();

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('from Pause stays on Pause', async () => {
    const { getWalkState } = await renderWalk();
    holdPauseButton();

    goBack();

    expect(screen).toHavePathname('/walk');
    expect(getWalkState().status).toBe('paused');
  });

  test('from Rest opens Pause', async () => {
    const { getWalkState } = await renderWalk();
    holdPauseButton();
    pressButton('Rest for 1 min');

    goBack();

    expect(getWalkState().status).toBe('paused');
  });
});

describe('on a locked phone', () => {
  async function renderSceneChange() {
    const walk = await renderWalk();
    layOutLandscape();
    await walk.advanceClock(MINUTE_MS - 1000);
    await advanceAnimations();
    await walk.advanceClock(1000);
    return walk;
  }

  test('nothing renders, through the end of the walk and its toast', async () => {
    const { services, application, advanceClock, getRenderCount } = await renderSceneChange();
    pressButton('Pause');
    setForeground(services, false);
    const expectedRenderCount = getRenderCount();

    await advanceClock(10 * MINUTE_MS);
    act(() => application.toasts.showToast('healthWriteFailed'));
    await advanceAnimations(10_000);

    expect(getRenderCount()).toBe(expectedRenderCount);
  });

  test('no animation runs, even when it was locked during a change of scene', async () => {
    const { services } = await renderSceneChange();
    expect(await countAnimationFrames()).toBeGreaterThan(0);

    setForeground(services, false);

    expect(await countAnimationFrames()).toBe(0);
  });

  test('a walk that finished opens its report at the unlock', async () => {
    const { services, advanceClock, getWalkState } = await renderWalk();
    const { walkId } = getWalkState();
    setForeground(services, false);
    await advanceClock(11 * MINUTE_MS);

    setForeground(services, true);
    await advanceClock(0);

    expect(screen).toHavePathname(`/report/${walkId}`);
  });
});

import { createHaptics } from '../../../src/device/haptics';

const KINDS = ['cue', 'slowDown', 'inhale', 'exhale', 'pause'];

function createHapticsSpy(platform, isForeground) {
  const library = {
    ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Soft: 'soft' },
    NotificationFeedbackType: { Warning: 'warning', Error: 'error' },
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
  };
  const vibration = { vibrate: jest.fn() };
  const haptics = createHaptics({ library, vibration, platform, isForeground: () => isForeground });
  return { ...haptics, library, vibration };
}

describe.each(['ios', 'android'])('haptics on %s', (platform) => {
  test('a cue is a light impact in the foreground', () => {
    const { playHaptic, library, vibration } = createHapticsSpy(platform, true);
    playHaptic('cue');
    expect(library.impactAsync).toHaveBeenCalledWith('light');
    expect(vibration.vibrate).not.toHaveBeenCalled();
  });

  test('slowDown is a warning in the foreground', () => {
    const { playHaptic, library } = createHapticsSpy(platform, true);
    playHaptic('slowDown');
    expect(library.notificationAsync).toHaveBeenCalledWith('warning');
  });

  test.each(KINDS)('%s uses the vibration motor while locked', (kind) => {
    const { playHaptic, vibration } = createHapticsSpy(platform, false);
    playHaptic(kind);
    expect(vibration.vibrate).toHaveBeenCalledWith(expect.arrayContaining([0]));
  });

  test('cue, slowDown and pause are one, two and three pulses while locked', () => {
    const { playHaptic, vibration } = createHapticsSpy(platform, false);
    ['cue', 'slowDown', 'pause'].forEach(playHaptic);
    const entriesPerPulse = platform === 'ios' ? 1 : 2;
    const pulseCounts = vibration.vibrate.mock.calls.map(
      ([{ length }]) => length / entriesPerPulse,
    );
    expect(pulseCounts).toEqual([1, 2, 3]);
  });

  test('a motor error does not reach the caller', () => {
    const { playHaptic, vibration } = createHapticsSpy(platform, false);
    vibration.vibrate.mockImplementation(() => {
      throw new Error('Requires VIBRATE permission');
    });
    expect(() => playHaptic('cue')).not.toThrow();
  });
});

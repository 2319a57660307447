import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceAnimations, renderApp } from './renderApp';
import { pressButton } from './walkActions';

const renderSettings = (options) => renderApp({ initialUrl: '/settings', ...options });

/** The native sliders are hidden from screen readers, which adjust their containers. */
function releaseSlider(index, percent) {
  const slider = screen.getAllByTestId('volume-slider', { includeHiddenElements: true })[index];
  fireEvent(slider, 'slidingComplete', percent);
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function storeWalk({ walkController, services }) {
  walkController.startWalk(10, 'normal');
  await services.clock.advanceBy(30_000);
  walkController.endWalk();
  await services.clock.advanceBy(1000);
  walkController.dismissFinishedWalk();
}

describe('sliders', () => {
  test('show the stored levels', async () => {
    await renderSettings({ settings: { voiceVol: 0.55, duckVol: 0 } });

    expect(screen.getByLabelText('Voice volume')).toHaveAccessibilityValue({ now: 55 });
    expect(screen.getByLabelText('Music level during guidance')).toHaveAccessibilityValue({
      now: 0,
    });
  });

  test.each([
    [0, 'voiceVol'],
    [1, 'duckVol'],
  ])('releasing slider %i saves %s', async (index, settingName) => {
    const { application, advanceClock } = await renderSettings();

    releaseSlider(index, 45);
    await advanceClock(0);

    expect(application.settings.getSettings()[settingName]).toBe(0.45);
  });

  test('releasing the voice slider plays one sample at the new volume', async () => {
    const { services, advanceClock } = await renderSettings();

    releaseSlider(0, 45);
    await advanceClock(1000);

    expect(services.audioOutput.playedClips.map((clip) => clip.volume)).toEqual([0.45]);
  });

  test('a sample that cannot play says why', async () => {
    const { services } = await renderSettings();
    services.audioInterruptions.setCallActive(true);

    releaseSlider(0, 45);

    expect(screen.getByText('You can listen once your call ends.')).toBeOnTheScreen();
  });

  test.each([
    [0.8, 'increment', 0.9],
    [0.8, 'decrement', 0.7],
    [0.95, 'increment', 1],
    [0.05, 'decrement', 0],
  ])('from %d, a screen-reader %s saves %d', async (voiceVol, actionName, expectedVolume) => {
    const { application, advanceClock } = await renderSettings({ settings: { voiceVol } });

    adjustSlider('Voice volume', actionName);
    await advanceClock(0);

    expect(application.settings.getSettings().voiceVol).toBe(expectedVolume);
  });
});

test.each([
  ['haptics', /^Haptics/],
  ['healthWrite', /^Save to/],
  ['analytics', /^Anonymous statistics/],
])('the %s switch turns its setting off', async (settingName, name) => {
  const { application } = await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name, checked: true }));

  expect(application.settings.getSettings()[settingName]).toBe(false);
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

describe('heart-rate limit', () => {
  async function openPicker() {
    const rendered = await renderSettings();
    pressButton(/^Heart-rate limit/);
    await advanceAnimations();
    return { ...rendered, picker: screen.getByTestId('heart-rate-limit-picker') };
  }

  test('offers 90 to 160 bpm', async () => {
    const { picker } = await openPicker();

    const labels = picker.props.items.map((item) => item.label);
    expect([labels[0], labels.at(-1), labels.length]).toEqual(['90 bpm', '160 bpm', 71]);
  });

  test('saves the choice as a number and shows it in the row', async () => {
    const { application, picker } = await openPicker();

    fireEvent(picker, 'valueChange', '135');
    pressButton('Done');
    await advanceAnimations();

    expect(application.settings.getSettings().hrUpper).toBe(135);
    expect(screen.getByRole('button', { name: /^Heart-rate limit/ })).toHaveTextContent(/135 bpm/);
  });
});

describe('Delete all data', () => {
  async function openDialog() {
    const rendered = await renderSettings({ prepare: storeWalk, settings: { hrUpper: 140 } });
    pressButton('Delete all data');
    return { ...rendered, listWalks: () => rendered.application.walkArchive.listWalks(10) };
  }

  test('says that entries in the health store remain', async () => {
    await openDialog();

    expect(screen.getByText(/Entries in (Apple Health|Health Connect) remain/)).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const { advanceClock, listWalks } = await openDialog();

    pressButton('Cancel');
    await advanceClock(0);

    expect(await listWalks()).toHaveLength(1);
  });

  async function confirmDeletion() {
    const rendered = await openDialog();
    pressButton('Delete everything');
    await rendered.advanceClock(0);
    return rendered;
  }

  test('deletes the walks', async () => {
    const { listWalks } = await confirmDeletion();

    expect(await listWalks()).toEqual([]);
  });

  test('resets the rows', async () => {
    await confirmDeletion();

    expect(screen.getByText('120 bpm')).toBeOnTheScreen();
  });

  test('shows a toast', async () => {
    await confirmDeletion();

    expect(screen.getByText('All data deleted.')).toBeOnTheScreen();
  });

  test('keeps everything and shows a toast when storage refuses', async () => {
    const { services, advanceClock, listWalks } = await openDialog();
    services.database.isFull = true;

    pressButton('Delete everything');
    await advanceClock(0);

    expect(await listWalks()).toHaveLength(1);
    expect(screen.getByText('140 bpm')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't delete/)).toBeOnTheScreen();
  });
});

test.each([
  ['Safety', '/information/safety'],
  ['Privacy policy', '/information/privacy'],
  ['Licences', '/information/licences'],
])('the %s row opens %s', async (name, expectedPathname) => {
  await renderSettings();

  pressButton(name);

  expect(screen).toHavePathname(expectedPathname);
});

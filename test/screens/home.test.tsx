import { fireEvent, screen } from 'expo-router/testing-library';

import { getPlaylist } from '../../src/content/playlists';
import { advanceAnimations, renderApp } from './renderApp';
import { countAnimationFrames, layOutLandscape, pressButton } from './walkActions';

const getRadio = (name) => screen.getByRole('radio', { name });

test('redirects to onboarding until it is done', async () => {
  await renderApp({ settings: { onboardingDone: false } });

  expect(screen).toHavePathname('/onboarding');
});

test('offers five lengths and selects the remembered one', async () => {
  await renderApp({ settings: { lastLength: 20 } });

  expect(screen.getAllByRole('radio')).toHaveLength(5);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('20 min');
});

test('starts a walk with the chosen length and spacing', async () => {
  const { services, advanceClock } = await renderApp();

  fireEvent.press(getRadio(/^Open walk/));
  pressButton('Guidance: Normal');
  await advanceClock(0);
  fireEvent.press(getRadio(/^Sparse/));
  pressButton('Close');
  await advanceAnimations();
  pressButton('Start');
  await advanceClock(0);

  expect(screen).toHavePathname('/walk');
  expect(services.database.query('SELECT plannedMinutes, spacing FROM Walk')).toEqual([
    { plannedMinutes: null, spacing: 'sparse' },
  ]);
});

test('lists the voices in the guidance sheet', async () => {
  const { advanceClock } = await renderApp();

  pressButton('Guidance: Normal');
  await advanceClock(0);

  expect(getRadio(/^Built-in Korean/)).toBeChecked();
});

test('opens the playlist that was chosen in the sheet', async () => {
  const { services, advanceClock } = await renderApp();

  pressButton('Change music: Peaceful Piano');
  fireEvent.press(getRadio('Nature Sounds'));
  pressButton('Close');
  await advanceAnimations();
  pressButton('Open Nature Sounds in your music app');
  await advanceClock(0);

  expect(services.musicLauncher.openedPlaylists).toEqual([getPlaylist('nature')]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a toast when the music cannot be opened', async () => {
  const { services, advanceClock } = await renderApp();
  services.musicLauncher.isOffline = true;

  pressButton('Open Peaceful Piano in your music app');
  await advanceClock(0);

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't open music.");
});

test('shows the chosen background sound', async () => {
  await renderApp({ settings: { backgroundSound: 'rain' } });

  expect(screen.getByText('Sound: Rain')).toBeOnTheScreen();
});

test.each([
  ['History', '/history'],
  ['Settings', '/settings'],
])('%s opens %s', async (buttonName, expectedPathname) => {
  const { advanceClock } = await renderApp();

  pressButton(buttonName);
  await advanceClock(0);

  expect(screen).toHavePathname(expectedPathname);
});

test('is in Korean on a Korean phone', async () => {
  await renderApp({ languageTag: 'ko-KR' });

  expect(screen.getByRole('heading', { name: '오늘도, 한 걸음씩' })).toBeOnTheScreen();
});

test('stops its animations while another screen covers it', async () => {
  await renderApp();
  layOutLandscape();
  expect(await countAnimationFrames()).toBeGreaterThan(0);

  pressButton('Start');
  await advanceAnimations();

  expect(await countAnimationFrames()).toBe(0);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BackgroundSoundList } from '../../src/screens/sound/BackgroundSoundList';
import { BackgroundSoundRow } from '../../src/screens/sound/BackgroundSoundRow';
import { VoiceList } from '../../src/screens/sound/VoiceList';
import { VoiceRow } from '../../src/screens/sound/VoiceRow';
import { createFakeServices } from '../fakes/fakeServices';
import { ENGLISH_VOICE, KOREAN_VOICE } from '../fakes/fakeSpeechSynthesizer';
import { advanceAnimations, renderComponent } from './renderApp';

const getRadio = (name) => screen.getByRole('radio', { name });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function renderWithVoices(Component, voices, { languageTag, settings } = {}) {
  const services = createFakeServices({ languageTag });
  services.speechSynthesizer.setVoices(voices);
  return renderComponent(Component, { services, settings });
}

describe('the voice list', () => {
  test('starts on the built-in voice', async () => {
    await renderComponent(VoiceList);
    expect(getRadio(/Built-in Korean/)).toBeChecked();
  });

  test('saves the chosen voice', async () => {
    const { application } = await renderComponent(VoiceList);
    fireEvent.press(getRadio(/Phone's English/));
    expect(application.settings.getSettings().voice).toBe('phoneEnglish');
  });

  test('Listen plays a voice without choosing it', async () => {
    const { application, services, advanceClock } = await renderComponent(VoiceList);
    pressButton("Listen: Phone's English");
    await advanceClock(1000);
    expect(services.speechSynthesizer.spokenUtterances).toMatchObject([{ language: 'en' }]);
    expect(application.settings.getSettings().voice).toBe('builtIn');
  });

  test('shows a sample as playing until it ends', async () => {
    const { advanceClock } = await renderComponent(VoiceList);
    pressButton('Listen: Built-in Korean');
    expect(screen.getByText('Playing…')).toBeOnTheScreen();
    await advanceClock(15_000);
    expect(screen.queryByText('Playing…')).toBeNull();
  });

  test("says so when the phone's voice does not start", async () => {
    const { services, advanceClock } = await renderComponent(VoiceList);
    services.speechSynthesizer.setSpeechBehavior('neverStart');
    pressButton("Listen: Phone's Korean");
    await advanceClock(3000);
    expect(screen.getByText(/This voice didn't start/)).toBeOnTheScreen();
  });

  test("disables the phone's voices while they load", async () => {
    await renderWithVoices(VoiceList, 'neverResolve');
    expect(screen.getAllByText('Checking your phone…')).toHaveLength(2);
    expect(getRadio(/Phone's Korean/)).toBeDisabled();
  });

  test('stops loading after 8 s', async () => {
    const { advanceClock } = await renderWithVoices(VoiceList, 'neverResolve');
    await advanceClock(8000);
    expect(screen.getByText("Couldn't check your phone's voices")).toBeOnTheScreen();
  });

  test('lists the voices again on Try again', async () => {
    const { services, advanceClock } = await renderWithVoices(VoiceList, 'reject');
    services.speechSynthesizer.setVoices([KOREAN_VOICE]);
    pressButton('Try again');
    await advanceClock(0);
    expect(getRadio(/Phone's Korean/)).toBeEnabled();
  });

  test('does not offer a network-only voice', async () => {
    await renderWithVoices(VoiceList, [{ ...KOREAN_VOICE, isOnDevice: false }, ENGLISH_VOICE]);
    expect(getRadio(/Phone's Korean/)).toBeDisabled();
    expect(screen.queryByRole('button', { name: "Listen: Phone's Korean" })).toBeNull();
  });

  test('says how to install a voice on this platform', async () => {
    await renderWithVoices(VoiceList, []);
    const expectedText = Platform.OS === 'ios' ? /Accessibility/ : /text-to-speech/;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('finds a voice that was installed while the app was in the background', async () => {
    const { services, advanceClock } = await renderWithVoices(VoiceList, []);
    act(() => services.appLifecycle.setForeground(false));
    services.speechSynthesizer.setVoices([KOREAN_VOICE, ENGLISH_VOICE]);
    act(() => services.appLifecycle.setForeground(true));
    await advanceClock(0);
    expect(getRadio(/Phone's Korean/)).toBeEnabled();
    expect(screen.queryByText('To add a voice')).toBeNull();
  });

  test('keeps an uninstalled voice chosen, and says what plays instead', async () => {
    await renderWithVoices(VoiceList, [], { settings: { voice: 'phoneKorean' } });
    expect(getRadio(/Phone's Korean/)).toBeChecked();
    expect(screen.getByText(/The built-in voice plays instead/)).toBeOnTheScreen();
  });

  test('is in Korean on a Korean phone', async () => {
    await renderWithVoices(VoiceList, [], { languageTag: 'ko-KR' });
    expect(screen.getByRole('button', { name: '기본 한국어 들어 보기' })).toBeOnTheScreen();
    expect(screen.getByText('목소리를 추가하려면')).toBeOnTheScreen();
  });
});

describe('the background sound list', () => {
  test('starts on Off', async () => {
    await renderComponent(BackgroundSoundList);
    expect(getRadio(/Off/)).toBeChecked();
  });

  test.each([
    [/Waves/, 'waves'],
    [/Off/, null],
  ])('saves %s', async (name, expectedSound) => {
    const settings = { backgroundSound: 'rain' };
    const { application } = await renderComponent(BackgroundSoundList, { settings });
    fireEvent.press(getRadio(name));
    expect(application.settings.getSettings().backgroundSound).toBe(expectedSound);
  });

  test('explains why nothing plays during a call', async () => {
    const { services } = await renderComponent(BackgroundSoundList);
    services.audioInterruptions.setCallActive(true);
    pressButton('Listen: Rain');
    expect(screen.getByText('You can listen once your call ends.')).toBeOnTheScreen();
  });
});

describe('a sample stops', () => {
  test.each([
    ['on Stop', () => pressButton('Stop: Rain')],
    ['on unmount', () => screen.unmount()],
    ['in the background', ({ appLifecycle }) => act(() => appLifecycle.setForeground(false))],
  ])('%s', async (_, interrupt) => {
    const { services, advanceClock } = await renderComponent(BackgroundSoundList);
    pressButton('Listen: Rain');
    await advanceClock(1000);
    expect(services.audioOutput.getPlayingLoops()).toMatchObject([{ sound: 'rain' }]);
    interrupt(services);
    expect(services.audioOutput.getPlayingLoops()).toEqual([]);
  });

  test('when another component starts one', async () => {
    const { services, advanceClock } = await renderComponent(() => (
      <>
        <VoiceList />
        <BackgroundSoundList />
      </>
    ));
    pressButton('Listen: Rain');
    pressButton('Listen: Built-in Korean');
    await advanceClock(1000);
    expect(services.audioOutput.getPlayingLoops()).toEqual([]);
  });
});

describe('the settings rows', () => {
  test.each([
    [VoiceRow, /^Voice/, /Phone's Korean/],
    [BackgroundSoundRow, /^Background sound/, /Wind/],
  ])('%p shows the choice made in its sheet', async (Row, rowName, choiceName) => {
    const { advanceClock } = await renderComponent(Row);
    pressButton(rowName);
    await advanceClock(0);
    fireEvent.press(getRadio(choiceName));
    await advanceClock(0);
    pressButton('Close');
    await advanceAnimations();
    expect(screen.getByRole('button', { name: rowName })).toHaveTextContent(choiceName);
  });

  test('VoiceRow warns that the chosen voice is uninstalled', async () => {
    await renderWithVoices(VoiceRow, [], { settings: { voice: 'phoneEnglish' } });
    expect(screen.getByText(/No longer installed/)).toBeOnTheScreen();
  });
});

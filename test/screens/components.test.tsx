import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppText } from '../../src/components/AppText';
import { ConfirmationDialog } from '../../src/components/ConfirmationDialog';
import { LoadingState } from '../../src/components/LoadingState';
import { SwitchRow } from '../../src/components/Rows';
import { Sheet } from '../../src/components/Sheet';
import { durationsMs } from '../../src/theme/tokens';
import { advanceAnimations, renderComponent } from './renderApp';
import { pressButton, setForeground } from './walkActions';

const pressAndroidBackInModal = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

describe('AppText in Korean', () => {
  const SENTENCE = '숨을 쉬어요.';
  const renderSentence = () =>
    renderComponent(() => <AppText>{SENTENCE}</AppText>, { languageTag: 'ko-KR' });
  const reportLineCount = (lineCount) =>
    fireEvent(screen.getByText(SENTENCE), 'textLayout', {
      nativeEvent: { lines: Array(lineCount).fill({}) },
    });

  test('leaves a single line unchanged', async () => {
    await renderSentence();

    reportLineCount(1);

    expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
  });

  test('wraps between words, and keeps the text for screen readers', async () => {
    await renderSentence();

    reportLineCount(2);

    const expectedProps = Platform.select({
      ios: { children: SENTENCE, lineBreakStrategyIOS: 'hangul-word' },
      android: { children: '숨\u2060을 쉬\u2060어\u2060요\u2060.' },
    });
    expect(screen.getByRole('text', { name: SENTENCE }).props).toMatchObject(expectedProps);
  });
});

describe('Sheet', () => {
  function OpenSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isOpen={isOpen} title="Title" onClose={() => setIsOpen(false)}>
        <AppText>Content</AppText>
      </Sheet>
    );
  }

  async function dragSheet(translationY, velocityY) {
    act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        {},
        {},
        { translationY, velocityY, state: State.END },
      ]),
    );
    await advanceAnimations();
    await advanceAnimations();
  }

  test('closes on Android back', async () => {
    await renderComponent(OpenSheet);

    pressAndroidBackInModal();
    await advanceAnimations();

    expect(screen.queryByText('Content')).toBeNull();
  });

  test.each([
    ['a long drag', 120, 0],
    ['a short, fast drag', 20, 1000],
  ])('closes on %s', async (_, translationY, velocityY) => {
    await renderComponent(OpenSheet);

    await dragSheet(translationY, velocityY);

    expect(screen.queryByText('Content')).toBeNull();
  });

  test('stays open after a short, slow drag', async () => {
    await renderComponent(OpenSheet);

    await dragSheet(20, 0);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Android back', pressAndroidBackInModal],
])('ConfirmationDialog cancels on %s', async (_, cancelDialog) => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(() => (
    <ConfirmationDialog
      isOpen
      title="Delete?"
      message="Gone."
      confirmLabel="Delete"
      {...callbacks}
    />
  ));

  cancelDialog();

  expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  expect(callbacks.onConfirm).not.toHaveBeenCalled();
});

test('SwitchRow toggles when its label is pressed', async () => {
  await renderComponent(function HapticsRow() {
    const [isOn, setIsOn] = useState(false);
    return <SwitchRow label="Haptics" isOn={isOn} onChange={setIsOn} />;
  });

  fireEvent.press(screen.getByText('Haptics'));

  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('LoadingState shows no spinner during a fast load', async () => {
  await renderComponent(LoadingState);

  await advanceAnimations(durationsMs.spinnerDelay / 2);

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

describe('ToastHost', () => {
  const renderHost = () => renderComponent(() => null);

  test('announces a toast to screen readers', async () => {
    const { application } = await renderHost();

    act(() => application.toasts.showToast('walkDeleted'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Walk deleted.');
  });

  test.each(['healthPermissionRefused', 'healthWriteFailed'])(
    "%s names the platform's health store",
    async (toastId) => {
      const { application } = await renderHost();

      act(() => application.toasts.showToast(toastId));

      const expectedName = Platform.select({ ios: /Apple Health/, android: /Health Connect/ });
      expect(screen.getByRole('alert')).toHaveTextContent(expectedName);
    },
  );

  test('shows queued toasts in turn', async () => {
    const { application } = await renderHost();
    act(() => application.toasts.showToast('walkDeleted'));
    act(() => application.toasts.showToast('walkSaved'));
    expect(screen.getByRole('alert')).toHaveTextContent('Walk deleted.');

    await advanceAnimations(durationsMs.toast);

    expect(screen.getByRole('alert')).toHaveTextContent('Walk saved.');
  });

  test('keeps a toast until the app is in the foreground', async () => {
    const { application, services } = await renderHost();
    setForeground(services, false);
    act(() => application.toasts.showToast('walkSaved'));
    await advanceAnimations(2 * durationsMs.toast);

    setForeground(services, true);

    expect(screen.getByRole('alert')).toHaveTextContent('Walk saved.');
  });
});

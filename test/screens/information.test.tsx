import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceAnimations, renderApp } from './renderApp';
import { pressButton } from './walkActions';

test('the safety page says who wrote the script and that the voice is synthesized', async () => {
  await renderApp({ initialUrl: '/information/safety' });

  expect(
    screen.getByText(/language model wrote the guidance, and the built-in voice is synthesized/),
  ).toBeOnTheScreen();
});

test("the privacy page names the platform's health store", async () => {
  await renderApp({ initialUrl: '/information/privacy' });

  const expectedStore = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
  expect(screen.getByRole('heading', { name: expectedStore })).toBeOnTheScreen();
});

test("a font's row opens its copyright notice and licence terms", async () => {
  await renderApp({ initialUrl: '/information/licences' });

  pressButton(/^Montserrat/);
  await advanceAnimations();

  expect(screen.getByText(/Copyright \d{4} The Montserrat/)).toBeOnTheScreen();
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test("a licence's row opens the libraries that use it", async () => {
  await renderApp({ initialUrl: '/information/licences' });

  pressButton(/^Apache-2.0/);
  await advanceAnimations();

  expect(screen.getByText(/react-native-ble-manager/)).toBeOnTheScreen();
});

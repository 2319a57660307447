import { expect, test } from './support/fixtures';
import { closeSheet, openGuidanceSheet, pressMusicButton } from './support/steps';

test('onboarding with Later asks for nothing, and leads to an empty History', async ({ app }) => {
  await app.launch('/', { onboarding: 'pending', permissions: 'requestable' });

  await app.pressButton('onboarding:continue');
  for (const titleKey of ['health.workout.title', 'location.title', 'motion.title']) {
    await app.expectText(`onboarding:${titleKey}`);
    await app.pressButton('onboarding:later');
  }
  await expect(app.getControl('radiogroup', 'home:length.label')).toBeVisible();

  await app.reload();
  await app.pressButton('home:history');
  await app.expectText('history:empty.title');
  await app.pressButton('common:back');
  await app.pressButton('home:settings');
  await expect(app.getText(app.translate('settings:permissions.statuses.granted'))).toHaveCount(0);
});

test('Home remembers the length and spacing', async ({ app }) => {
  const lengthOption = app.getControl('radio', 'home:length.minutesLabel', { minutes: 20 });
  await app.launch();
  await lengthOption.click();
  await openGuidanceSheet(app);
  await app.getControl('radio', 'home:spacings.sparse').click();
  await closeSheet(app);

  await app.reload();

  await expect(lengthOption).toBeChecked();
  await app.expectText('home:spacings.sparse');
});

test('the music button shows a toast when offline', async ({ app, page }) => {
  await app.launch('/', { network: 'offline' });

  await pressMusicButton(app);

  await expect(page.getByRole('alert')).toHaveText("Couldn't open music.");
});

test('a database that failed to open is opened by a retry', async ({ app }) => {
  await app.launch('/', { storage: 'failsToOpen' });
  await app.expectText('common:launchFailure.title');

  await app.setConditions({ storage: 'works' });
  await app.pressButton('common:retry');

  await expect(app.getControl('button', 'home:start')).toBeVisible();
});

import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 920 } });

test('a condition set in the panel reaches the app', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/?onboarding=done');

  await page.getByLabel('Network').selectOption('offline');
  await phone.getByRole('button', { name: /in your music app/ }).click();

  await expect(phone.getByRole('alert')).toHaveText("Couldn't open music.");
});

test('the panel relaunches the app with the sample history', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await expect(phone.getByRole('button', { name: 'Continue' })).toBeVisible();

  await page.getByRole('button', { name: 'Sample history' }).click();
  await phone.getByRole('button', { name: 'History' }).click();

  await expect(phone.getByRole('button', { name: /^Yesterday/ })).toBeVisible();
});

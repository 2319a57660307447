import { expect, test } from './support/fixtures';
import { getWalkRows, pressDialogButton, swipeFirstWalk } from './support/steps';

const SAMPLE_WALK_COUNT = 8;

test.beforeEach(async ({ app }) => {
  await app.launch('/history', { history: 'sample' });
  await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_COUNT);
});

test('a mood and a note are saved when the report is left mid-word', async ({ app }) => {
  const noteField = app.getControl('textbox', 'report:note.label');
  const moodOption = app.getControl('radio', 'report:moods.cloudy');
  await getWalkRows(app).first().click();
  await moodOption.click();
  await noteField.pressSequentially("바람 🌿 it's qui");
  await app.pressButton('report:done');
  await expect(getWalkRows(app).first()).toHaveAccessibleName(/Mood: Cloudy/);
  await getWalkRows(app).first().click();
  await expect(noteField).toHaveValue("바람 🌿 it's qui");

  await app.reload();

  await expect(moodOption).toBeChecked();
  await expect(noteField).toHaveValue("바람 🌿 it's qui");
});

test('a swipe and a confirmation delete a walk', async ({ app }) => {
  await swipeFirstWalk(app);
  await app.pressButton('report:deleteWalk');
  await pressDialogButton(app, 'report:deletion.confirm');

  await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_COUNT - 1);
  await app.launch('/report/full');
  await app.expectText('report:notFound.title');
});

test('Cancel keeps a swiped walk', async ({ app }) => {
  await swipeFirstWalk(app);
  await app.pressButton('report:deleteWalk');
  await pressDialogButton(app, 'common:cancel');

  await app.reload();
  await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_COUNT);
});

test('a delete that storage refuses shows a toast and keeps the walk', async ({ app }) => {
  await app.setConditions({ storage: 'full' });

  await swipeFirstWalk(app);
  await app.pressButton('report:deleteWalk');
  await pressDialogButton(app, 'report:deletion.confirm');

  await app.expectText('common:toasts.deleteFailed');
  await expect(getWalkRows(app)).toHaveCount(SAMPLE_WALK_COUNT);
});

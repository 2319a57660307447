import { createWalkDraft } from '../../../src/storage/walkDraft';
import { createStraightRoute } from '../../support/routes';
import {
  getToasts,
  getWalkState,
  launchPhone,
  MINUTE,
  readLastRecord,
  SECOND,
  startWalk,
} from '../../support/walkHarness';
import { createEndedRecord } from '../../support/walkRecords';

async function recordWalk(phone) {
  const { walkController } = phone.application;
  walkController.startWalk(10, 'normal');
  phone.services.heartFeed.setBpm(90);
  for (const fix of createStraightRoute(0, 20)) {
    phone.emitFix(fix);
    await phone.services.clock.advanceBy(SECOND);
  }
  walkController.endWalk();
  await phone.services.clock.advanceBy(SECOND);
  return getWalkState(phone).walkId;
}

const countRows = (phone, table) => phone.services.database.query(`SELECT * FROM ${table}`).length;
const getUnsavedIds = (phone) => phone.application.walkArchive.store.getState().unsavedWalkIds;

test.each(['PhaseSpan', 'WalkEvent', 'RoutePoint', 'HeartSample'])(
  'deleting a walk deletes its %s rows and no others',
  async (table) => {
    const phone = await launchPhone();
    await recordWalk(phone);
    const rowCountOfOneWalk = countRows(phone, table);
    await phone.application.walkArchive.deleteWalk(await recordWalk(phone));

    expect(rowCountOfOneWalk).toBeGreaterThan(0);
    expect(countRows(phone, table)).toBe(rowCountOfOneWalk);
  },
);

test('a delete that storage refuses rejects and keeps the walk', async () => {
  const phone = await launchPhone();
  const walkId = await recordWalk(phone);
  phone.services.database.isFull = true;

  await expect(phone.application.walkArchive.deleteWalk(walkId)).rejects.toThrow('SQLITE_FULL');
  expect(countRows(phone, 'Walk')).toBe(1);
});

test('pages list every ended walk once, newest first', async () => {
  const phone = await launchPhone();
  const walkIds = [await recordWalk(phone), await recordWalk(phone), await recordWalk(phone)];
  const { walkArchive } = phone.application;

  const firstPage = await walkArchive.listWalks(2);
  const secondPage = await walkArchive.listWalks(2, firstPage.at(-1));
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(walkIds.toReversed());
});

test('a checkpoint does not assign the walk id, which would scan every child row', async () => {
  const phone = await startWalk();
  phone.services.database.query(
    "CREATE TRIGGER RefuseId BEFORE UPDATE OF id ON Walk BEGIN SELECT RAISE(FAIL, 'id'); END",
  );
  await phone.services.clock.advanceBy(5 * SECOND);

  expect((await readLastRecord(phone)).walk.elapsedMs).toBe(5 * SECOND);
});

test('a running walk is not listed', async () => {
  const phone = await startWalk();

  expect(await phone.application.walkArchive.listWalks(10)).toEqual([]);
});

test('an update without fields leaves the walk saved', async () => {
  const phone = await launchPhone();
  await phone.application.walkArchive.updateWalk(await recordWalk(phone), {});

  expect(getUnsavedIds(phone)).toEqual([]);
});

test('a checkpoint that runs after the end leaves the final write to saveEndedWalk', async () => {
  const phone = await launchPhone();
  await phone.application.walkArchive.saveCheckpoint(createWalkDraft(createEndedRecord()));

  expect(countRows(phone, 'Walk')).toBe(0);
});

describe('a note', () => {
  test('is stored as text, whatever it contains', async () => {
    const note = `바람이 좋았다 👩‍👩‍👧\n'); DROP TABLE Walk; -- ? $1 007`;
    const phone = await launchPhone();
    await phone.application.walkArchive.updateWalk(await recordWalk(phone), { note });

    expect((await readLastRecord(phone)).walk.note).toBe(note);
  });

  test('that is typed quickly ends with its last text', async () => {
    const phone = await launchPhone();
    const walkId = await recordWalk(phone);
    await Promise.all(
      ['ㅂ', '바', '발'].map((note) => phone.application.walkArchive.updateWalk(walkId, { note })),
    );

    expect((await readLastRecord(phone)).walk.note).toBe('발');
  });

  test('that storage refuses is stored once there is space', async () => {
    const phone = await launchPhone();
    const walkId = await recordWalk(phone);
    phone.services.database.isFull = true;
    await phone.application.walkArchive.updateWalk(walkId, { note: 'wind' });
    phone.services.database.isFull = false;
    await phone.services.clock.advanceBy(5 * SECOND);

    expect((await readLastRecord(phone)).walk.note).toBe('wind');
  });
});

describe('a walk that storage still refuses at its end', () => {
  async function recordUnsavedWalk() {
    const phone = await launchPhone();
    phone.services.database.isFull = true;
    return { phone, walkId: await recordWalk(phone), walkArchive: phone.application.walkArchive };
  }

  test('opens from memory', async () => {
    const { walkId, walkArchive } = await recordUnsavedWalk();

    expect((await walkArchive.loadRecord(walkId)).heartSamples).toHaveLength(21);
  });

  test('is listed from memory', async () => {
    const { walkId, walkArchive } = await recordUnsavedWalk();

    expect(await walkArchive.listWalks(10)).toMatchObject([{ id: walkId }]);
  });

  test('shows one toast, however many retries fail', async () => {
    const { phone } = await recordUnsavedWalk();
    expect(getToasts(phone)).toEqual(['walkNotSaved']);

    phone.application.toasts.dismissToast('walkNotSaved');
    await phone.services.clock.advanceBy(MINUTE);
    expect(getToasts(phone)).toEqual([]);
  });

  test('is marked unsaved until a retry succeeds', async () => {
    const { phone, walkId, walkArchive } = await recordUnsavedWalk();
    expect(await walkArchive.retryWrites()).toBe(false);
    expect(getUnsavedIds(phone)).toEqual([walkId]);

    phone.services.database.isFull = false;
    expect(await walkArchive.retryWrites()).toBe(true);
    expect(getUnsavedIds(phone)).toEqual([]);
  });

  test('is retried without waiting for its statistics post', async () => {
    const { phone, walkArchive } = await recordUnsavedWalk();
    phone.services.statisticsClient.postStatistics = () => new Promise(() => {});
    phone.services.database.isFull = false;
    const onResult = jest.fn();
    walkArchive.retryWrites().then(onResult);
    await phone.services.clock.advanceBy(0);

    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('is stored with the mood that was chosen meanwhile', async () => {
    const { phone, walkId, walkArchive } = await recordUnsavedWalk();
    await walkArchive.updateWalk(walkId, { mood: 4 });
    phone.services.database.isFull = false;
    await walkArchive.retryWrites();

    expect((await readLastRecord(phone)).walk.mood).toBe(4);
  });

  test('is not brought back by a retry after it is deleted', async () => {
    const { phone, walkId, walkArchive } = await recordUnsavedWalk();
    phone.services.database.isFull = false;
    await walkArchive.deleteWalk(walkId);
    await phone.services.clock.advanceBy(MINUTE);

    expect(countRows(phone, 'Walk')).toBe(0);
  });
});

test('Delete all removes every walk and resets the settings', async () => {
  const phone = await launchPhone({ settings: { hrUpper: 140 } });
  await recordWalk(phone);
  await phone.application.deleteAllData();

  expect(countRows(phone, 'Walk')).toBe(0);
  expect(phone.application.settings.getSettings().hrUpper).toBe(120);
});

test('checkpoints that wait for the database share one transaction', async () => {
  const { application, services } = await launchPhone();
  application.walkController.startWalk(10, 'normal');
  await services.clock.advanceBy(SECOND);
  const [draft] = await application.walkArchive.loadUnfinishedDrafts();
  services.database.transactionCount = 0;

  await Promise.all([1, 2, 3].map(() => application.walkArchive.saveCheckpoint(draft)));

  expect(services.database.transactionCount).toBe(1);
});

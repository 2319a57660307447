import { createWalkList, WALK_PAGE_SIZE } from '../../../src/screens/history/walkList';
import { launchPhone } from '../../support/walkHarness';
import { createDailyRecords, storeRecords } from '../../support/walkRecords';

async function openList(walkCount) {
  const { application } = await launchPhone();
  const { walkArchive } = application;
  await storeRecords(application, createDailyRecords(walkCount));
  const listWalks = jest.spyOn(walkArchive, 'listWalks');
  const walkList = createWalkList(walkArchive);
  await walkList.refreshWalks();
  const getIds = () => walkList.store.getState().walks.map(({ id }) => id);
  return { walkArchive, walkList, listWalks, getIds };
}

test('opening reads one page, however many walks there are', async () => {
  const { listWalks } = await openList(100);
  expect(listWalks.mock.calls).toEqual([[WALK_PAGE_SIZE]]);
});

test('concurrent page requests list each walk once, newest first', async () => {
  const { walkList, getIds } = await openList(70);
  await Promise.all([1, 2, 3, 4].map(() => walkList.loadNextPage()));
  expect(getIds()).toEqual(Array.from({ length: 70 }, (_, index) => `walk-${index}`));
});

test('a list of exactly one page ends after an empty page', async () => {
  const { walkList } = await openList(WALK_PAGE_SIZE);
  await walkList.loadNextPage();
  expect(walkList.store.getState().hasNextPage).toBe(false);
});

test('a refresh without a change reads nothing', async () => {
  const { walkList, listWalks } = await openList(3);
  await walkList.refreshWalks();
  expect(listWalks).toHaveBeenCalledTimes(1);
});

test('a refresh after a change keeps every loaded page', async () => {
  const { walkArchive, walkList, getIds } = await openList(70);
  await walkList.loadNextPage();
  await walkArchive.updateWalk('walk-50', { mood: 2 });
  await walkList.refreshWalks();
  expect(getIds()).toHaveLength(2 * WALK_PAGE_SIZE);
});

test('a failed page keeps the loaded walks', async () => {
  const { walkList, listWalks, getIds } = await openList(40);
  listWalks.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await walkList.loadNextPage();
  expect(getIds()).toHaveLength(WALK_PAGE_SIZE);
});

test('a retry loads the page that failed', async () => {
  const { walkList, listWalks, getIds } = await openList(40);
  listWalks.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await walkList.loadNextPage();
  await walkList.retryLoad();
  expect(getIds()).toHaveLength(40);
});

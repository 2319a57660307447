import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SimulatedPhone } from '../../../dev/simulation/simulatedPhone';
import { SETTINGS_KEY } from '../../../src/settings/settingsController';
import { migrateDatabase, MIGRATIONS } from '../../../src/storage/migrations';
import { createNodeDatabase } from '../../fakes/nodeDatabase';
import { getWalkState, MINUTE, startWalk } from '../../support/walkHarness';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');
let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'osol-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

const readAllFiles = () =>
  readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => readFileSync(join(directory, name), 'latin1'))
    .join('');

test.each([
  ['Delete', (application, walkId) => application.walkArchive.deleteWalk(walkId)],
  ['Delete all', (application) => application.deleteAllData()],
])('%s leaves no trace of a note in the database files', async (_, deleteWalk) => {
  const phone = await startWalk({ databasePath: join(directory, 'osol.db') });
  await phone.services.clock.advanceBy(10 * MINUTE);
  const { walkId } = getWalkState(phone);
  await phone.application.walkArchive.updateWalk(walkId, { note: 'a private thought' });
  expect(readAllFiles()).toContain('a private thought');

  await deleteWalk(phone.application, walkId);
  expect(readAllFiles()).not.toContain('a private thought');
  phone.services.database.dispose();
});

describe('migrations', () => {
  async function openMigratedDatabase() {
    const database = await createNodeDatabase().open();
    await migrateDatabase(database);
    return database;
  }
  const readVersion = async (database) =>
    (await database.getAllAsync('PRAGMA user_version', []))[0].user_version;

  test('apply only the entries that are new', async () => {
    const database = await openMigratedDatabase();
    await migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE Added (id)']);

    expect(await readVersion(database)).toBe(MIGRATIONS.length + 1);
  });

  test('roll a failed entry back whole', async () => {
    const database = await openMigratedDatabase();

    await expect(
      migrateDatabase(database, [...MIGRATIONS, 'DROP TABLE HeartSample; INVALID']),
    ).rejects.toThrow('syntax error');
    expect(await database.getAllAsync('SELECT * FROM HeartSample', [])).toEqual([]);
  });

  test('refuse a database from a newer release', async () => {
    await expect(migrateDatabase(await openMigratedDatabase(), [])).rejects.toThrow(
      'is newer than',
    );
  });
});

// The fixtures are data that released versions wrote. Add a directory for a new format; never edit one.
describe.each(readdirSync(FIXTURE_DIRECTORY))('the stored data of %s', (version) => {
  const readFixture = (name) => readFileSync(join(FIXTURE_DIRECTORY, version, name), 'utf8');
  let phone;

  beforeEach(() => {
    const databasePath = join(directory, 'osol.db');
    copyFileSync(join(FIXTURE_DIRECTORY, version, 'osol.db'), databasePath);
    phone = new SimulatedPhone({ databasePath });
    phone.services.keyValueStore.items.set(SETTINGS_KEY, readFixture('settings.json'));
  });

  afterEach(() => phone.services.database.dispose());

  test('opens with every walk whole', async () => {
    expect(await phone.readStoredRecords()).toMatchObject(
      JSON.parse(readFixture('expectedWalks.json')),
    );
  });

  test('opens with every setting', async () => {
    await phone.launch();

    expect(phone.application.settings.getSettings()).toMatchObject(
      JSON.parse(readFixture('expectedSettings.json')),
    );
  });

  test('reopens its unfinished walk on Pause', async () => {
    await phone.launch();

    expect(getWalkState(phone)).toMatchObject({ status: 'paused', cue: { phase: 'feet' } });
  });
});

import { dependencies } from '../../../package.json';
import { packages as lockedPackages } from '../../../package-lock.json';
import { TYPEFACES } from '../../../scripts/fonts/fontCatalog';
import { parseLicenceText } from '../../../scripts/licences/licenceFiles';
import catalog from '../../../src/screens/information/licenceCatalog.json';

const getNames = (groups) =>
  groups.flatMap(({ attributions }) => attributions.flatMap(({ names }) => names));

describe('the licence catalog (update it with "npm run generate:licences")', () => {
  test('lists every dependency of package.json', () => {
    const listedNames = getNames(catalog.libraries);

    expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  test('lists only packages that the lockfile has under the same licence', () => {
    const lockedEntries = Object.entries(lockedPackages).flatMap(([directory, { license = '' }]) =>
      license.split(' AND ').map((id) => `${directory.split('node_modules/').at(-1)} ${id}`),
    );
    const listedEntries = catalog.libraries.flatMap((group) =>
      getNames([group]).map((name) => `${name} ${group.licenceId}`),
    );

    expect(listedEntries.filter((entry) => !lockedEntries.includes(entry))).toEqual([]);
  });

  test('lists every bundled typeface', () => {
    expect(getNames(catalog.fonts)).toEqual(TYPEFACES.map(({ name }) => name));
  });

  test('has the terms of every licence that it names', () => {
    const groups = [...catalog.fonts, ...catalog.icons, ...catalog.libraries];

    expect(groups.filter(({ licenceId }) => !catalog.texts[licenceId])).toEqual([]);
  });
});

test('a licence file is split into its copyright lines and unwrapped terms', () => {
  const licenceText =
    'MIT\n\nCopyright (c) 2020 A\n\nPermission is hereby granted,\nfree.\n\nAS IS.\n';

  expect(parseLicenceText(licenceText)).toEqual({
    copyright: 'Copyright (c) 2020 A',
    terms: 'Permission is hereby granted, free.\n\nAS IS.',
  });
});

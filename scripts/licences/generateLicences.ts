import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { dependencies } from '../../package.json';
import type { LicenceCatalog, LicenceGroup } from '../../src/screens/information/licenceTypes';
import { REPOSITORY_DIRECTORY } from '../commands';
import { getFontLicencePath, TYPEFACES } from '../fonts/fontCatalog';
import { listBundledPackageDirectories } from './bundledPackages';
import { parseLicenceText, readPackageLicence, type LicensedWork } from './licenceFiles';

const OUTPUT_PATH = path.join(REPOSITORY_DIRECTORY, 'src/screens/information/licenceCatalog.json');

function getDistinctValues(values: string[]): string[] {
  return [...new Set(values)].sort();
}

function readFontLicences(): LicensedWork[] {
  return TYPEFACES.map((typeface) => ({
    name: typeface.name,
    licenceId: 'OFL-1.1',
    ...parseLicenceText(readFileSync(getFontLicencePath(typeface), 'utf8')),
  }));
}

/** Lucide's licence file has a second part for the icons that it derives from Feather. */
function readIconLicences(): LicensedWork[] {
  const licencePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/lucide-react-native/LICENSE');
  const [lucideText = '', featherText = ''] = readFileSync(licencePath, 'utf8').split('\n---\n');
  return [
    { name: 'Lucide', licenceId: 'ISC', ...parseLicenceText(lucideText) },
    { name: 'Feather', licenceId: 'MIT', ...parseLicenceText(featherText) },
  ];
}

/** A work under `A AND B` is listed under both, with the terms that other works supply. */
function splitCombinedLicences(work: LicensedWork): LicensedWork[] {
  const licenceIds = work.licenceId.split(' AND ');
  if (licenceIds.length === 1) return [work];
  return licenceIds.map((licenceId) => ({ ...work, licenceId, terms: null }));
}

/** A direct dependency can ship native code without appearing in a JavaScript bundle. */
function readLibraryLicences(): LicensedWork[] {
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return getDistinctValues([...directDirectories, ...listBundledPackageDirectories()])
    .map((directory) => readPackageLicence(path.join(REPOSITORY_DIRECTORY, directory)))
    .flatMap(splitCombinedLicences);
}

function groupByCopyright(licenceId: string, works: LicensedWork[]): LicenceGroup {
  const attributions = [...new Set(works.map((work) => work.copyright))].map((copyright) => ({
    names: getDistinctValues(
      works.filter((work) => work.copyright === copyright).map((work) => work.name),
    ),
    copyright,
  }));
  return { licenceId, attributions };
}

function getTerms(licenceId: string, works: LicensedWork[]): string {
  const terms = works.find((work) => work.licenceId === licenceId && work.terms)?.terms;
  if (!terms) throw new Error(`No licence file has recognised terms for "${licenceId}"`);
  return terms;
}

function createCatalog(): LicenceCatalog {
  const fonts = readFontLicences();
  const icons = readIconLicences();
  const libraries = readLibraryLicences();
  const works = [...fonts, ...icons, ...libraries];
  const getLicenceIds = (list: LicensedWork[]) =>
    getDistinctValues(list.map((work) => work.licenceId));

  return {
    fonts: fonts.map((font) => groupByCopyright(font.licenceId, [font])),
    icons: icons.map((icon) => groupByCopyright(icon.licenceId, [icon])),
    libraries: getLicenceIds(libraries).map((licenceId) =>
      groupByCopyright(
        licenceId,
        libraries.filter((library) => library.licenceId === licenceId),
      ),
    ),
    texts: Object.fromEntries(getLicenceIds(works).map((id) => [id, getTerms(id, works)])),
  };
}

async function generateLicences(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(createCatalog()), options));
}

void generateLicences();

import { readFileSync } from 'node:fs';
import path from 'node:path';

const MODULE_DIRECTORY = path.join(__dirname, '../../../modules/walk-runtime');
const KOTLIN_MODULE = 'android/src/main/java/app/osol/walkruntime/WalkRuntimeModule.kt';
const SWIFT_MODULE = 'ios/WalkRuntimeModule.swift';

const readSource = (file) => readFileSync(path.join(MODULE_DIRECTORY, file), 'utf8');
const matchNames = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name);

function listMethods(interfaceName) {
  const declaration = new RegExp(`interface ${interfaceName} [^]*?\\n}`);
  return matchNames(readSource('types.ts').match(declaration)[0], /^ {2}(\w+)\(/gm);
}

it.each([
  ['AndroidWalkRuntime', KOTLIN_MODULE],
  ['IosWalkRuntime', SWIFT_MODULE],
])('the functions of %s are those that %s defines', (interfaceName, file) => {
  const expectedNames = [...listMethods('CommonWalkRuntime'), ...listMethods(interfaceName)];
  expect(matchNames(readSource(file), /Function\("(\w+)"/g).sort()).toEqual(expectedNames.sort());
});

it.each([KOTLIN_MODULE, SWIFT_MODULE])('%s sends only declared and typed events', (file) => {
  const source = readSource(file);
  const declaredNames = matchNames(source.match(/Events\(.*\)/)[0], /"(\w+)"/g);
  expect(matchNames(source, /sendEvent\("(\w+)"/g).sort()).toEqual(declaredNames.sort());
  expect(listMethods('WalkRuntimeEvents')).toEqual(expect.arrayContaining(declaredNames));
});

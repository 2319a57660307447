import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { watchMessageSchema } from '../../../src/device/heart/watchProtocol';
import { createHeartFixture } from './heartFixture';

const ROOT_DIRECTORY = join(__dirname, '../../..');
const readSource = (path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const sortUnique = (values) => [...new Set(values)].sort();

describe('Messages.swift', () => {
  const swiftSource = readSource('targets/watch/Messages.swift');

  test('sends the types and keys of watchMessageSchema', () => {
    const swiftMessages = findCaptures(swiftSource, /return \[("type".*)\]/g).map((literal) => [
      findCaptures(literal, /"type": "(\w+)"/g)[0],
      findCaptures(literal, /"(\w+)":/g),
    ]);
    const expectedMessages = watchMessageSchema.options.map(({ entries }) => [
      entries.type.literal,
      Object.keys(entries),
    ]);
    expect(swiftMessages).toEqual(expectedMessages);
  });

  test('reads the types and keys that the phone sends', () => {
    const { services, watch } = createHeartFixture();
    const session = services.watchCompanion.openSession(jest.fn());
    session.updateDisplay({ status: 'walking', cue: null });
    session.playHaptic('cue');
    session.close();

    expect(findCaptures(swiftSource, /case "(\w+)":/g)).toEqual(
      watch.deliveredMessages.map(({ type }) => type),
    );
    expect(sortUnique(findCaptures(swiftSource, /payload\["(\w+)"\]/g))).toEqual(
      sortUnique(watch.deliveredMessages.flatMap(Object.keys)),
    );
  });

  test.each([
    ['HapticKind', 'src/services/haptics.ts', /type HapticKind =([^;]+);/],
    ['WatchCommand', 'src/services/watchCompanion.ts', /type WatchCommand =([^;]+);/],
    ['WalkStatus', 'src/services/watchCompanion.ts', /status:([^;]+);/],
  ])('gives %s the values of its TypeScript union', (enumName, path, unionPattern) => {
    const caseList = swiftSource.match(new RegExp(`enum ${enumName}: String {\\s+case (.+)`))[1];
    const expectedValues = findCaptures(readSource(path).match(unionPattern)[1], /'(\w+)'/g);
    expect(caseList.split(', ')).toEqual(expectedValues);
  });
});

test.each(['en', 'ko'])('%s has exactly the strings that the watch views use', (language) => {
  const viewSource = readdirSync(join(ROOT_DIRECTORY, 'targets/watch'))
    .filter((fileName) => fileName.endsWith('View.swift'))
    .map((fileName) => readSource(`targets/watch/${fileName}`))
    .join('\n');
  const strings = readSource(`targets/watch/${language}.lproj/Localizable.strings`);
  expect(sortUnique(findCaptures(strings, /^"([\w.]+)" = ".+";$/gm))).toEqual(
    sortUnique(findCaptures(viewSource, /(?:Text\(|title: |detail: )"([\w.]+)"/g)),
  );
});

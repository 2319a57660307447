import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

import { REPOSITORY_DIRECTORY, runCommand } from '../commands';

const SOURCE_DIRECTORIES = ['modules', 'targets'];

async function listSourceFiles(extension: string): Promise<string[]> {
  const files: string[] = [];
  for (const directory of SOURCE_DIRECTORIES) {
    const entries = await readdir(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true });
    const matches = entries.filter((entry) => entry.endsWith(extension));
    files.push(...matches.map((entry) => path.join(directory, entry)));
  }
  assert.ok(files.length > 0, `no ${extension} file in ${SOURCE_DIRECTORIES.join(' or ')}`);
  return files;
}

function findInnermostError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

export async function checkSwiftSyntax(): Promise<void> {
  await Parser.init();
  const grammar = await Language.load(
    require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  );
  const parser = new Parser().setLanguage(grammar);

  for (const file of await listSourceFiles('.swift')) {
    const tree = parser.parse(await readFile(path.join(REPOSITORY_DIRECTORY, file), 'utf8'));
    assert.ok(tree, `${file} could not be parsed`);
    const lineNumber = findInnermostError(tree.rootNode).startPosition.row + 1;
    assert.ok(!tree.rootNode.hasError, `${file}:${lineNumber}: syntax error`);
  }
}

/** Needs `ktlint` on PATH, which parses with the Kotlin compiler's own parser. */
export async function checkKotlinSyntax(): Promise<void> {
  await runCommand('ktlint', await listSourceFiles('.kt'), REPOSITORY_DIRECTORY);
}

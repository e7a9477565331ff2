import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listProjectFiles, readProjectFile } from './project';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text as ERROR and inserts an empty node for a missing token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(filePath: string, source: string): string[] {
  // The Swift grammar rejects the valid `if await value != nil {`.
  const parsableSource = source.replaceAll('if await ', 'if ');
  const root = parse(filePath.endsWith('.kt') ? 'kotlin' : 'swift', parsableSource).root();
  return findInvalidNodes(root).map(
    (node) => `line ${node.range().start.line + 1}: ${node.text() || String(node.kind())}`,
  );
}

const moduleFiles = listProjectFiles('modules', /\.(kt|swift)$/);
const patchedFiles = listProjectFiles('patches', /\.patch$/).flatMap(
  (patchPath) => readProjectFile(patchPath).match(/(?<=^\+\+\+ b\/).+\.(?:kt|swift)$/gm) ?? [],
);

describe('native source syntax', () => {
  it.each([...moduleFiles, ...patchedFiles])('is valid in %s', (filePath) => {
    expect(findSyntaxErrors(filePath, readProjectFile(filePath))).toEqual([]);
  });

  it.each([
    ['Unclosed.swift', 'class A {\n  func run() {\n}\n'],
    ['Unclosed.kt', 'class A {\n  fun run() {\n}\n'],
    ['NoValue.swift', 'let count = = 1\n'],
    ['NoValue.kt', 'val count = = 1\n'],
  ])('is reported as invalid in %s', (filePath, source) => {
    expect(findSyntaxErrors(filePath, source)).not.toEqual([]);
  });
});

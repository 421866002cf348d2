import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export type NativeLanguage = 'swift' | 'kotlin';

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser recovers from a missing token by inserting a leaf of zero width.
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** The one-based line numbers at which `source` fails to parse. Types and names are not checked. */
export function findSyntaxErrorLines(language: NativeLanguage, source: string): number[] {
  const errorNodes = findErrorNodes(parse(language, source).root());
  return [...new Set(errorNodes.map((node) => node.range().start.line + 1))];
}

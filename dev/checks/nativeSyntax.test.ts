import { expect, it } from 'vitest';
import { findSyntaxErrorLines } from './nativeSyntax';

it.each([
  ['swift', 'func getOne() -> Int {\n  return max(0, 1)\n}\n'],
  ['kotlin', 'fun getOne(): Int {\n  return maxOf(0, 1)\n}\n'],
] as const)('accepts valid %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

it.each([
  ['swift', 'func getOne() -> Int {\n  return max(0, 1\n}\n'],
  ['kotlin', 'fun getOne(): Int {\n  return maxOf(0, 1\n}\n'],
] as const)('reports the line of a missing parenthesis in %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([2]);
});

it.each([
  ['swift', 'struct Tap {\n  let id: String\n'],
  ['kotlin', 'class Tap {\n  val id = 1\n'],
] as const)('reports an unclosed brace in %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});

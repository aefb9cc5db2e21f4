import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../en';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server/loadstamp');
// The construction of an ApiError subclass, from its code to the end of the statement.
const REFUSAL_PATTERN = /Error\(\s*"(\w+)",[\s\S]*?\)(?: from \w+)?\n/g;

const { errors, ...features } = en;
const translations: Record<string, string> = errors;
const refusals = readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.py'))
  .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'))
  .flatMap((source) => [...source.matchAll(REFUSAL_PATTERN)])
  .map(([statement, code]) => ({ statement, code }));

test('the scan finds the refusals of the server', () => {
  expect(refusals.map(({ code }) => code)).toContain('over_capacity');
});

test('every error code of the server has a translation', () => {
  expect(refusals.map(({ code }) => code).filter((code) => !translations[code])).toEqual([]);
});

test('every refusal sends the params that its translation uses', () => {
  const missingParams = refusals.flatMap(({ statement, code }) =>
    [...(translations[code] ?? '').matchAll(/\{\{(\w+)/g)]
      .filter(([, name]) => !statement.includes(`"${name}":`))
      .map(([, name]) => `${code}.${name}`),
  );
  expect(missingParams).toEqual([]);
});

test('no two features translate one error code', () => {
  const codes = Object.values(features).flatMap((feature) =>
    'errors' in feature ? Object.keys(feature.errors) : [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

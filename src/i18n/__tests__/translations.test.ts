import { en } from '../en';
import { es } from '../es';

function listEntries(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(resource: object) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
  );
}

test('Spanish has every English key, with the same placeholders', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

test('no translation is empty', () => {
  expect([...listEntries(en), ...listEntries(es)].filter(([, text]) => !text.trim())).toEqual([]);
});

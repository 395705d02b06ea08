import en from './en.json';
import ja from './ja.json';
import { openApiDocument } from '../../dev/fakeBackend/contract';

/** Japanese has no singular form, so a plural's suffix is not part of its key. */
function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

test('English and Japanese have the same keys', () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

test('every API error code has a translation', () => {
  const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter((code) => !en.errors[code])).toEqual([]);
});

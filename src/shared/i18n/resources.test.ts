import { languages, namespaces, resources } from './resources';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return flattenTexts(resources[language]);
}

/** Return each key without its plural suffix, with the variables that its forms interpolate. */
function getVariablesByKey(language) {
  const variablesByKey = {};
  for (const [key, text] of getTexts(language)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const variables = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
    variablesByKey[baseKey] = [
      ...new Set([...(variablesByKey[baseKey] ?? []), ...variables]),
    ].sort();
  }
  return variablesByKey;
}

it.each(['es', 'pt'])('has the English keys and variables in %s', (language) => {
  expect(getVariablesByKey(language)).toEqual(getVariablesByKey('en'));
});

it.each(languages)('has no empty text in %s', (language) => {
  expect(getTexts(language).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each(languages)('has the one and other form of every plural in %s', (language) => {
  const keys = getTexts(language).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key) && !key.includes('_ordinal'))
    .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it('translates each error code in one namespace only', () => {
  const codes = namespaces.flatMap((namespace) =>
    Object.keys(resources.en[namespace].errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

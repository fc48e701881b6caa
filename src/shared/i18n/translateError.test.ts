import { i18n, setLanguage, translateError, translateFieldErrors } from '.';

afterEach(() => setLanguage('en'));

it('finds a code in a feature namespace and interpolates its params', () => {
  i18n.addResource('en', 'games', 'errors.example_code', '{{name}} is taken.');

  expect(translateError({ code: 'example_code', params: { name: 'A & B' } })).toBe(
    'A & B is taken.',
  );
});

it('hides the server message of an unknown code', () => {
  expect(translateError({ code: 'new_code', message: 'capacity=8' })).toBe(
    'Something went wrong on our side.',
  );
});

it('gives the generic text for a thrown Error', () => {
  expect(translateError(new Error('boom'))).toBe('Something went wrong on our side.');
});

it('follows the language', () => {
  setLanguage('es');

  expect(translateError({ code: 'not_found' })).toBe('Esto ya no está disponible.');
});

it('translates field errors by field name', () => {
  const fieldErrors = {
    name: { code: 'string_too_short', params: { min_length: 3 } },
    lat: { code: 'finite_number' },
  };

  expect(translateFieldErrors({ fieldErrors })).toEqual({
    name: 'Use at least 3 characters.',
    lat: 'Check this field.',
  });
});

it('reports a minimum length of 1 as a missing value', () => {
  expect(translateError({ code: 'string_too_short', params: { min_length: 1 } })).toBe(
    i18n.t('errors.missing'),
  );
});

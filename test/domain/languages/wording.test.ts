import { createWording } from '@installbay/domain/wording';

function wordingFor(locale) {
  return createWording({ locale, currency: 'USD', timeZone: 'UTC' });
}

test.each([
  ['es', 'es'],
  ['es-419', 'es'],
  ['fr-SN', 'fr'],
  ['pt-BR', 'en'],
  ['frr', 'en'],
])('the locale %s speaks %s', (locale, language) => {
  expect(wordingFor(locale).language).toBe(language);
});

test.each([
  [1, /^Una persona tiene/],
  [2, /^2 personas tienen/],
  [1_000_000, /^1\.000\.000 de personas tienen/],
])('a count of %d takes its own form in Spanish', (count, sentence) => {
  const { t } = wordingFor('es-CO');

  expect(t('refusals.roleHeld', { count, role: 'Oficina' })).toMatch(sentence);
});

test.each([
  ['es-CO', '7 ene 2027'],
  ['fr-FR', '7 janv. 2027'],
])('a day in %s is as short as %s', (locale, day) => {
  expect(wordingFor(locale).format.day('2027-01-07')).toBe(day);
});

test('French thousands are parted by a space that the typeface has', () => {
  expect(wordingFor('fr-FR').format.number(12_500)).toBe('12\u00a0500');
});

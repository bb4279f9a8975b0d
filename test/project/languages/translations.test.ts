import { SENTENCES } from './sentences';

const english = SENTENCES.en;

function placeholdersIn(sentence) {
  return (sentence.match(/{{.*?}}/g) ?? []).sort().join();
}

describe.each(['es', 'fr'])('The translation into %s', language => {
  const translated = SENTENCES[language];

  test('has every English sentence', () => {
    expect(Object.keys(english).filter(key => !translated[key])).toEqual([]);
  });

  test('has every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const forms = Object.keys(english)
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        pluralCategories.map(category => key.replace(/other$/, category)),
      );

    expect(forms.filter(key => !translated[key])).toEqual([]);
  });

  test('keeps each sentence’s placeholders and their formats', () => {
    const changed = Object.keys(translated).filter(
      key =>
        placeholdersIn(translated[key]) !==
        placeholdersIn(english[key.replace(/_many$/, '_other')]),
    );

    expect(changed).toEqual([]);
  });
});

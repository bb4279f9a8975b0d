import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SENTENCES } from './sentences';

const NOT_A_CALLER = /node_modules|(messages|i18n).(en|es|fr)\b/;
const FORMS = /(_(device|sim|install|removal))?(_(zero|one|other))?$/;
/** Such as `jobStatus.${status}`. */
const BUILT_KEY = /(?<=`)\w+\.[\w.]*\${[^`]+(?=`)/g;

function readSource() {
  return ['src', 'server', 'domain']
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(path => join(folder, path)),
    )
    .filter(path => /\.tsx?$/.test(path) && !NOT_A_CALLER.test(path))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}

function patternOf(builtKey) {
  const fixedParts = builtKey
    .split(/\${.*?}/s)
    .map(part => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${fixedParts.join('.+')}$`);
}

const source = readSource();
const keys = Object.keys(SENTENCES.en).map(key => key.replace(FORMS, ''));

test('every refusal is given somewhere', () => {
  const codes = keys
    .filter(key => key.startsWith('refusals.'))
    .map(key => key.replace('refusals.', ''));

  expect(
    codes.filter(code => !new RegExp(`'(refusals\\.)?${code}'`).test(source)),
  ).toEqual([]);
});

test('every other key is named in the source, or fits a key that it builds', () => {
  const patterns = source.match(BUILT_KEY).map(patternOf);

  const unused = keys.filter(
    key =>
      !source.includes(`'${key}'`) &&
      !patterns.some(pattern => pattern.test(key)),
  );

  expect(unused).toEqual([]);
});

import { en as sharedEnglish } from '@installbay/domain/messages/en/index';
import { es as sharedSpanish } from '@installbay/domain/messages/es/index';
import { fr as sharedFrench } from '@installbay/domain/messages/fr/index';
import { en } from '../../../src/i18n/en';
import { es } from '../../../src/i18n/es';
import { fr } from '../../../src/i18n/fr';

function entriesOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, branch]) =>
    typeof branch === 'string'
      ? [[prefix + name, branch]]
      : entriesOf(branch, `${prefix}${name}.`),
  );
}

/** Every sentence of each language, by its whole key, such as `jobs.slip.title`. */
export const SENTENCES = {
  en: Object.fromEntries(entriesOf({ ...sharedEnglish, ...en })),
  es: Object.fromEntries(entriesOf({ ...sharedSpanish, ...es })),
  fr: Object.fromEntries(entriesOf({ ...sharedFrench, ...fr })),
};

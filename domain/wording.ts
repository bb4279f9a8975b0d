import { createInstance, type i18n } from 'i18next';
import type { Regional } from './company';
import { createFormat, type Format } from './format';
import { en } from './messages/en';
import { es } from './messages/es';
import { fr } from './messages/fr';
import type { MessageValues, Refusal, WithoutForm } from './refusals';

const MESSAGES = { en, es, fr };

export type Language = keyof typeof MESSAGES;

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutForm<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof en>;

/** One company's language and formats, for the server, the slips and the app alike. */
export interface Wording {
  locale: string;
  language: Language;
  format: Format;
  t(key: MessageKey, values?: MessageValues): string;
  explain(refusal: Refusal): string;
  /** The app adds its screens' words to this instance. */
  i18next: i18n;
}

function isLanguage(language: string): language is Language {
  return language in MESSAGES;
}

function languageOf(locale: string): Language {
  const [language = ''] = locale.toLowerCase().split('-');
  return isLanguage(language) ? language : 'en';
}

export function createWording(regional: Regional): Wording {
  const language = languageOf(regional.locale);
  const format = createFormat(regional);
  const i18next = createInstance();
  i18next.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    showSupportNotice: false,
    // Sentences are plain text. Whatever puts one into HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  // These let a sentence say {{balance, money}}, {{expiry, day}} or {{count, number}}.
  for (const style of ['money', 'day', 'number'] as const) {
    i18next.services.formatter?.add(style, value => format[style](value));
  }

  function t(key: MessageKey, values: MessageValues = {}): string {
    // Left to infer these types, i18next works through every key and exceeds the compiler's depth.
    return i18next.t<never, MessageValues, never, never, string>(
      key,
      key,
      values,
    );
  }

  return {
    locale: regional.locale,
    language,
    format,
    t,
    explain: ({ code, values }) => t(`refusals.${code}`, values),
    i18next,
  };
}

import type { Format } from '@installbay/domain/format';
import { createWording, type Wording } from '@installbay/domain/wording';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePlatform } from '@/platform/environment';
import { useStoreState } from '@/store/hooks';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

const SCREEN_WORDS = { en, es, fr };

const WordingContext = createContext<Wording | null>(null);

/** Speaks the company's language, or the phone's until a company is known. */
export function WordingProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const company = useStoreState(state => state.session.company);
  const { locale } = usePlatform();
  const wording = useMemo(() => {
    // No money or time is shown before there is a company.
    const created = createWording(
      company ?? { locale, currency: 'USD', timeZone: 'UTC' },
    );
    created.i18next.addResourceBundle(
      created.language,
      'translation',
      SCREEN_WORDS[created.language],
    );
    return created;
  }, [company, locale]);

  return (
    <WordingContext value={wording}>
      <I18nextProvider i18n={wording.i18next}>{children}</I18nextProvider>
    </WordingContext>
  );
}

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) {
    throw new Error('This component must be rendered inside Root');
  }
  return wording;
}

export function useFormat(): Format {
  return useWording().format;
}

import type { en as sharedWords } from '@installbay/domain/messages/en/index';
import type { en as screenWords } from '@/i18n/en';

// Makes a mistyped or missing key a compile error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof sharedWords & typeof screenWords };
  }
}

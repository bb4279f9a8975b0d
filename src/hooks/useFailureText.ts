import { useTranslation } from 'react-i18next';
import type { Failure } from '@/services/failure';

export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  return failure => {
    switch (failure.kind) {
      case 'unreachable':
        return t('common.noConnection');
      case 'serverFault':
        return t('refusals.serverFault');
      case 'refused':
        // With fields, the message names them as the API does, which is not for people.
        return Object.values(failure.fields ?? {})[0] ?? failure.message;
    }
  };
}

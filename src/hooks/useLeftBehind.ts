import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@/services/failure';
import { useWholeStore } from '@/store/hooks';
import { useDraft } from './useDraft';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

interface LeftBehind {
  hasLeft(): boolean;
  /** Call it as the save is sent, to note what the draft held then. */
  prepareReport(): (failure: Failure | null) => void;
}

/** Tells someone who closed a screen or a sheet during a slow save how it ended. */
export function useLeftBehind(draftName: string | undefined): LeftBehind {
  const { t } = useTranslation();
  const { getState } = useWholeStore();
  const toast = useToast();
  const describe = useFailureText();
  const draft = useDraft<object>(draftName);
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
    };
  }, []);

  function report(sent: object, failure: Failure | null): void {
    if (!getState().session.token) {
      return;
    }
    if (failure?.kind === 'refused') {
      toast(describe(failure), 'danger');
    } else if (failure) {
      toast(t('common.perhapsNotSaved'), 'danger');
    } else {
      // They may have come back to the same draft and added to it.
      if (draft.read() === sent) {
        draft.drop();
      }
      toast(t('common.savedMeanwhile'));
    }
  }

  return {
    hasLeft: () => hasLeft.current,
    prepareReport() {
      const sent = draft.read();
      return failure => report(sent, failure);
    },
  };
}

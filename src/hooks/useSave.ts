import type { TypedUseMutation } from '@reduxjs/toolkit/query/react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client, Write } from '@/services/api';
import { toFailure, type Failure, type Refused } from '@/services/failure';
import { useDraft } from './useDraft';
import { useFailureText } from './useFailureText';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useToast } from './useToast';

export interface WriteEndpoint<Result, Input> {
  name: string;
  useMutation: TypedUseMutation<Result, Write<Input>, Client>;
}

export interface SaveProgress {
  isSaving: boolean;
  failure: Failure | null;
}

export interface Save<Input> extends SaveProgress {
  run(input: Input): Promise<void>;
  clearFailure(): void;
}

interface SaveOptions<Result> {
  /** The draft that keeps the idempotency key. Without one, it lasts as long as the component. */
  draftName?: string;
  onSaved(result: Result): void;
  onRefused?(refused: Refused): void;
}

/** Sends a write so that a double tap, or a retry after a lost reply, does the work once. */
export function useSave<Result, Input>(
  endpoint: WriteEndpoint<Result, Input>,
  { draftName, onSaved, onRefused }: SaveOptions<Result>,
): Save<Input> {
  const { t } = useTranslation();
  const toast = useToast();
  const describe = useFailureText();
  const draft = useDraft(draftName);
  const key = useIdempotencyKey(endpoint.name, draftName);
  const { useMutation } = endpoint;
  const [send, { isLoading, error, reset }] = useMutation();
  const isUnderWay = useRef(false);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  function succeed(result: Result): void {
    key.release();
    if (isOpen.current) {
      onSaved(result);
    } else {
      // The person left during a slow save, and `onSaved` would close whatever they have opened since.
      draft.drop();
      toast(t('common.savedMeanwhile'));
    }
  }

  function refuse(refused: Refused): void {
    // A 401 or a 403 says nothing about an earlier try, so its key is still needed.
    if (![401, 403].includes(refused.status)) {
      key.release();
    }
    if (isOpen.current) {
      onRefused?.(refused);
    } else {
      toast(describe(refused), 'danger');
    }
  }

  async function run(input: Input): Promise<void> {
    if (isUnderWay.current) {
      return;
    }
    isUnderWay.current = true;
    const reply = await send({ input, idempotencyKey: key.take() });
    isUnderWay.current = false;
    if (!reply.error) {
      succeed(reply.data);
      return;
    }
    const failure = toFailure(reply.error);
    if (failure.kind === 'refused') {
      refuse(failure);
    }
  }

  return {
    run,
    isSaving: isLoading,
    failure: error ? toFailure(error) : null,
    clearFailure: () => error && reset(),
  };
}

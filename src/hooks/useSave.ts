import type { TypedUseMutation } from '@reduxjs/toolkit/query/react';
import { useRef } from 'react';
import type { Client, Write } from '@/services/api';
import { toFailure, type Failure, type Refused } from '@/services/failure';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useLeftBehind } from './useLeftBehind';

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
  /** Not called once the component has gone, when it would close whatever was opened since. */
  onSaved(result: Result): void;
  onRefused?(refused: Refused): void;
}

/** A 401 or a 403 says nothing about an earlier try, so its key is still needed. */
function isLastWord(failure: Failure): boolean {
  return failure.kind === 'refused' && ![401, 403].includes(failure.status);
}

/** Sends a write so that a double tap, or a retry after a lost reply, does the work once. */
export function useSave<Result, Input>(
  endpoint: WriteEndpoint<Result, Input>,
  { draftName, onSaved, onRefused }: SaveOptions<Result>,
): Save<Input> {
  const key = useIdempotencyKey(endpoint.name, draftName);
  const leftBehind = useLeftBehind(draftName);
  const { useMutation } = endpoint;
  const [send, { isLoading, error, reset }] = useMutation();
  const isUnderWay = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isUnderWay.current) {
      return;
    }
    isUnderWay.current = true;
    const report = leftBehind.prepareReport();
    const reply = await send({ input, idempotencyKey: key.take() });
    isUnderWay.current = false;

    const failure = reply.error ? toFailure(reply.error) : null;
    if (!failure || isLastWord(failure)) {
      key.release();
    }
    if (leftBehind.hasLeft()) {
      report(failure);
    } else if (!reply.error) {
      onSaved(reply.data);
    } else if (failure?.kind === 'refused') {
      onRefused?.(failure);
    }
  }

  return {
    run,
    isSaving: isLoading,
    failure: error ? toFailure(error) : null,
    clearFailure: () => error && reset(),
  };
}

import { nanoid } from '@reduxjs/toolkit';
import type { TypedUseMutation } from '@reduxjs/toolkit/query/react';
import { useRef, useState } from 'react';
import type { Client, Write } from '@/services/api';
import { toFailure, type Failure, type Refused } from '@/services/failure';
import { saveAnswered, saveSent } from '@/store/drafts.slice';
import { useWholeStore } from '@/store/hooks';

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
  const store = useWholeStore();
  const { useMutation } = endpoint;
  const [send, { isLoading, error, reset }] = useMutation();
  const [ownName] = useState(nanoid);
  const isUnderWay = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isUnderWay.current) {
      return;
    }
    const slot = { name: draftName ?? ownName, endpoint: endpoint.name };
    const unanswered =
      store.getState().drafts[slot.name]?.idempotencyKeys[slot.endpoint];
    const idempotencyKey = unanswered ?? nanoid();
    store.dispatch(saveSent({ ...slot, idempotencyKey }));

    isUnderWay.current = true;
    const reply = await send({ input, idempotencyKey });
    isUnderWay.current = false;

    if (!reply.error) {
      store.dispatch(saveAnswered(slot));
      onSaved(reply.data);
      return;
    }
    const failure = toFailure(reply.error);
    if (failure.kind === 'refused') {
      // A 401 or a 403 says nothing about an earlier try, so its key is still needed.
      if (![401, 403].includes(failure.status)) {
        store.dispatch(saveAnswered(slot));
      }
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

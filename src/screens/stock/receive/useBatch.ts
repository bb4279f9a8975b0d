import type { BatchLine } from '@installbay/domain/stock/batch';
import type { UnitKind } from '@installbay/domain/stock/types';
import { useDraft } from '@/hooks/useDraft';
import { useStoreState } from '@/store/hooks';

interface BatchValues {
  product: string;
  /** The latest first. */
  lines: BatchLine[];
}

export interface BatchDraft extends BatchValues {
  kind: UnitKind;
  draftName: string;
  /** For handlers that can run between two renders, as camera frames do. */
  latestLines(): BatchLine[];
  change(changes: Partial<BatchValues>): void;
  drop(): void;
}

const EMPTY_BATCH: BatchValues = { product: '', lines: [] };

/** The batch is a draft, so it outlives the screen and a restart. There is one for each kind. */
export function useBatch(kind: UnitKind): BatchDraft {
  const draftName = `batch/${kind}`;
  const draft = useDraft<BatchValues>(draftName);
  const values = useStoreState(state => state.drafts[draftName]?.changes);
  return {
    ...EMPTY_BATCH,
    ...values,
    kind,
    draftName,
    latestLines: () => draft.read().lines ?? [],
    change: draft.change,
    drop: () => draft.drop(),
  };
}

/** A batch that was begun and not received. */
export function useWaitingBatch(): BatchDraft | undefined {
  return [useBatch('device'), useBatch('sim')].find(
    batch => batch.lines.length > 0,
  );
}

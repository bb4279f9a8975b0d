import { lineKey, unitsToReceive } from '@installbay/domain/stock/batch';
import { identifierOf } from '@installbay/domain/stock/labels';
import type { BatchReceipt } from '@installbay/domain/stock/types';
import { useTranslation } from 'react-i18next';
import { useSave, type SaveProgress } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { stockService } from '@/services/stock.service';
import type { BatchDraft } from './useBatch';
import type { BatchCheck } from './useBatchCheck';

export interface BatchSave extends SaveProgress {
  /** How many units will be sent. */
  count: number;
  submit(): void;
  /** Drops the batch and leaves the screen. */
  close(): void;
}

export function useBatchSave(batch: BatchDraft, check: BatchCheck): BatchSave {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const { kind, product, lines } = batch;
  const units = unitsToReceive(lines, check.findings);
  const { run, isSaving, failure } = useSave(stockService.receiveBatch, {
    draftName: batch.draftName,
    onSaved: finish,
    onRefused: check.checkAgain,
  });

  function close(): void {
    batch.drop();
    stack.goBack();
  }

  function finish({ receivedCount, skipped }: BatchReceipt): void {
    toast(t('stock.batch.done', { context: kind, count: receivedCount }));
    if (skipped.length === 0) {
      close();
      return;
    }
    // These were sent as new, so they stay up to say where they are.
    const known = new Set(skipped.map(identifierOf));
    batch.change({ lines: lines.filter(line => known.has(lineKey(line))) });
    check.checkAgain();
  }

  return {
    count: units.length,
    submit: () => run({ kind, product, units }),
    close,
    isSaving,
    failure,
  };
}

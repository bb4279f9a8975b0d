import {
  addLines,
  isUnitLine,
  unitsInCode,
  whyNotKeep,
  type BatchLine,
  type Findings,
} from '@installbay/domain/stock/batch';
import { readCode } from '@installbay/domain/stock/codes';
import {
  readPastedList,
  whyNotRead,
} from '@installbay/domain/stock/pastedList';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '@/components';
import { useWording } from '@/i18n/wording';
import { usePlatform } from '@/platform/environment';
import type { Sighting } from '@/screens/scanning/CameraPane';
import { useVerdicts } from '@/screens/scanning/useVerdicts';
import type { BatchDraft } from './useBatch';

interface BatchInput {
  /** What there is to say about the latest scan or paste. */
  notice: NoticeProps | null;
  addSighting(sighting: Sighting): void;
  /** False if the text was refused, and should stay in its box. */
  addText(text: string): boolean;
  /** Someone who is scanning looks at the boxes, so a known one is felt as well as shown. */
  warnOfKnown(findings: Findings): void;
}

function countUnits(lines: BatchLine[]): number {
  return lines.filter(isUnitLine).length;
}

export function useBatchInput(batch: BatchDraft): BatchInput {
  const { t } = useTranslation();
  const { explain } = useWording();
  const { haptics } = usePlatform();
  const verdicts = useVerdicts();
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const scannedUnchecked = useRef(new Set<string>());
  const { kind } = batch;

  function refuse(reason: NoticeProps | null): void {
    haptics.play('refused');
    setNotice(reason);
  }

  /** Gives how many units were new to the batch, or null if it cannot hold them. */
  function add(incoming: BatchLine[]): number | null {
    const before = batch.latestLines();
    const lines = addLines(before, incoming);
    const reason = whyNotKeep(lines);
    if (reason) {
      refuse({ tone: 'danger', title: explain(reason) });
      return null;
    }
    batch.change({ lines });
    setNotice(null);
    return countUnits(lines) - countUnits(before);
  }

  function addSighting({ fresh, inView }: Sighting): void {
    const units = inView.flatMap(code => unitsInCode(code, kind));
    if (units.length === 0) {
      refuse(verdicts.mismatch(readCode(fresh[0] ?? '').look, kind));
      return;
    }
    const addedCount = add(units);
    // The other barcodes of a box come into view one by one, and are no second scan of it.
    const isSameBox = inView.some(
      code => !fresh.includes(code) && unitsInCode(code, kind).length > 0,
    );
    if (addedCount) {
      units.forEach(unit => scannedUnchecked.current.add(unit.identifier));
      haptics.play('accepted');
    } else if (addedCount === 0 && !isSameBox) {
      refuse({ tone: 'accent', title: t('stock.batch.repeated') });
    }
  }

  function addText(text: string): boolean {
    const reason = whyNotRead(text);
    if (reason) {
      refuse({ tone: 'danger', title: explain(reason) });
      return false;
    }
    const incoming = readPastedList(text, kind);
    const addedCount = add(incoming);
    if (addedCount === null) {
      return false;
    }
    const count = countUnits(incoming) - addedCount;
    if (count > 0) {
      setNotice({ tone: 'accent', title: t('stock.batch.repeats', { count }) });
    }
    return true;
  }

  function warnOfKnown(findings: Findings): void {
    for (const [identifier, known] of findings) {
      const wasScanned = scannedUnchecked.current.delete(identifier);
      if (wasScanned && known) {
        haptics.play('refused');
      }
    }
  }

  return { notice, addSighting, addText, warnOfKnown };
}

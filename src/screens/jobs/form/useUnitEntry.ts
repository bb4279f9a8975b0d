import { identifierOf } from '@installbay/domain/stock/labels';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import type { ScanPurpose } from '@/screens/scanning/scanPurpose';
import { useJudging } from '@/screens/scanning/useJudging';
import type { UnknownUnit } from '@/screens/stock/ReceiveUnitSheet';
import type { UnitEntry } from './jobValues';
import { useLatestLookUp } from './useLatestLookUp';
import { useUnitJudge } from './useUnitJudge';

/** How long someone holding the camera waits. The code is then kept, and checked in the background. */
const PATIENCE_MILLISECONDS = 4000;

export interface UnitBinding extends FieldBinding<UnitEntry> {
  kind: UnitKind;
  /** Null while the job is being booked. */
  jobId: string | null;
  /** The code also held an identifier for the other field. */
  onCompanion(identifier: string): void;
}

export interface Entering {
  /** That a code is being checked, and then any refusal or question about it. */
  notice: NoticeProps | null;
  judge: ScanPurpose['judge'];
  check(code: string): void;
  enter(entry: UnitEntry): void;
}

/** How a device or SIM field is filled. Scanned, typed and pasted codes all pass through the same judge. */
export function useUnitEntry(
  { kind, jobId, value, onChange, onCompanion }: UnitBinding,
  onReceive: (unknown: UnknownUnit) => void,
): Entering {
  const { t } = useTranslation();
  const { lookUp, forget } = useLatestLookUp(
    kind,
    value.state === 'typed' ? PATIENCE_MILLISECONDS : undefined,
  );
  const judge = useUnitJudge({
    kind,
    jobId,
    lookUp,
    onEntry: enter,
    onCompanion,
    onReceive,
  });
  const judging = useJudging(verdict => {
    // A code that has had its answer no longer waits for the signal.
    if (verdict && value.state === 'unchecked') {
      onChange({ state: 'typed', text: value.text });
    }
  });

  function enter(entry: UnitEntry): void {
    forget();
    judging.clear();
    onChange(entry);
  }

  function check(code: string): void {
    if (code.trim() !== '') {
      judging.run(() => judge([code]));
    }
  }

  async function refresh(picked: Unit): Promise<void> {
    const text = identifierOf(picked);
    const result = await lookUp(text);
    if (result && 'units' in result) {
      const [unit] = result.units;
      enter(unit ? { state: 'picked', unit } : { state: 'typed', text });
    }
  }

  // A unit that the job holds comes fresh with it. Any other is as old as the draft.
  const refreshIfFromDraft = useEffectEvent(() => {
    if (value.state === 'picked' && value.unit.heldBy?.id !== jobId) {
      refresh(value.unit);
    }
  });
  useEffect(() => refreshIfFromDraft(), []);

  const notice: NoticeProps | null = judging.isBusy
    ? { tone: 'neutral', title: t('scanning.checking') }
    : judging.notice;
  return { notice, judge, check, enter };
}

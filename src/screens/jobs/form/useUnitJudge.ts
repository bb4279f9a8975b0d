import { whyNotFit, whyNotHold } from '@installbay/domain/stock/availability';
import { identifierOf } from '@installbay/domain/stock/labels';
import {
  matchField,
  type FieldMatch,
} from '@installbay/domain/stock/matchField';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { LookUpResult } from '@/screens/scanning/useLookUp';
import { useVerdicts } from '@/screens/scanning/useVerdicts';
import type { Verdict } from '@/screens/scanning/verdict';
import type { UnknownUnit } from '@/screens/stock/ReceiveUnitSheet';
import type { Failure } from '@/services/failure';
import type { UnitEntry } from './jobValues';

interface Field {
  kind: UnitKind;
  jobId: string | null;
  /** Answers null if the field has taken something else since it was asked. */
  lookUp(code: string): Promise<LookUpResult | null>;
  onEntry(entry: UnitEntry): void;
  onCompanion(identifier: string): void;
  onReceive(unknown: UnknownUnit): void;
}

type Found<Kind> = Extract<FieldMatch, { found: Kind }>;

/** Decides what a code means for a job's device or SIM field, and fills the field if it can. */
export function useUnitJudge({
  kind,
  jobId,
  lookUp,
  onEntry,
  onCompanion,
  onReceive,
}: Field): (codes: string[]) => Promise<Verdict> {
  const verdicts = useVerdicts();

  async function judge(codes: string[]): Promise<Verdict> {
    const match = matchField(codes, kind);
    switch (match.found) {
      case 'identifier':
        return judgeIdentifier(match);
      case 'several':
        return verdicts.whichOf(match.identifiers, judge);
      case 'none':
        return judgeAliases(match);
    }
  }

  async function judgeIdentifier({
    identifier,
    serial,
    companion,
  }: Found<'identifier'>): Promise<Verdict> {
    if (companion) {
      onCompanion(companion);
    }
    const result = await lookUp(identifier);
    if (!result) {
      return null;
    }
    if ('failure' in result) {
      return keepUnchecked(identifier, result.failure);
    }
    const [unit] = result.units;
    return unit
      ? take(unit)
      : verdicts.notInStock(identifier, () =>
          onReceive({ kind, identifier, serial }),
        );
  }

  async function judgeAliases({
    possibleAliases,
    look,
  }: Found<'none'>): Promise<Verdict> {
    for (const alias of possibleAliases) {
      const result = await lookUp(alias);
      if (!result) {
        return null;
      }
      if ('failure' in result) {
        // A shop barcode is on every box, and is hardly ever a serial as well.
        return look === 'productBarcode'
          ? verdicts.mismatch(look, kind)
          : keepUnchecked(alias, result.failure);
      }
      const [unit, ...others] = result.units;
      if (unit) {
        return others.length === 0
          ? take(unit)
          : verdicts.whichOf(result.units.map(identifierOf), judge);
      }
    }
    return verdicts.mismatch(look, kind);
  }

  function take(unit: Unit): Verdict {
    const reason = jobId ? whyNotFit(unit) : whyNotHold(unit, null);
    if (reason) {
      return verdicts.unusable(unit, reason);
    }
    onEntry({ state: 'picked', unit });
    return null;
  }

  function keepUnchecked(text: string, failure: Failure): Verdict {
    if (failure.kind === 'refused') {
      return verdicts.failed(failure);
    }
    onEntry({ state: 'unchecked', text });
    return null;
  }

  return judge;
}

import { identifierOf } from '@installbay/domain/stock/labels';
import {
  matchField,
  type FieldMatch,
} from '@installbay/domain/stock/matchField';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { useTranslation } from 'react-i18next';
import { useLookUp } from '@/screens/scanning/useLookUp';
import { useVerdicts } from '@/screens/scanning/useVerdicts';
import type { Verdict } from '@/screens/scanning/verdict';
import type { UnknownUnit } from './ReceiveUnitSheet';

interface Outcomes {
  onFound(unit: Unit): void;
  onUnknown(unit: UnknownUnit): void;
}

/** With no field to say which kind is wanted, a label that has both is a choice. */
function matchAnyKind(codes: string[]): { kind: UnitKind; match: FieldMatch } {
  const match = matchField(codes, 'device');
  if (match.found === 'none') {
    return { kind: 'sim', match: matchField(codes, 'sim') };
  }
  if (match.found === 'identifier' && match.companion) {
    const identifiers = [match.identifier, match.companion];
    return { kind: 'device', match: { found: 'several', identifiers } };
  }
  return { kind: 'device', match };
}

/** Judges a scan that may show any device or SIM, whatever its status. */
export function useAnyUnitJudge({
  onFound,
  onUnknown,
}: Outcomes): (codes: string[]) => Promise<Verdict> {
  const { t } = useTranslation();
  const lookUp = useLookUp();
  const verdicts = useVerdicts();

  async function openFirstKnown(
    codes: string[],
    otherwise: Verdict,
  ): Promise<Verdict> {
    for (const code of codes) {
      const result = await lookUp(code);
      if ('failure' in result) {
        return verdicts.failed(result.failure);
      }
      if (result.units.length > 1) {
        return verdicts.whichOf(result.units.map(identifierOf), judge);
      }
      if (result.units[0]) {
        onFound(result.units[0]);
        return null;
      }
    }
    return otherwise;
  }

  async function judge(codes: string[]): Promise<Verdict> {
    const { kind, match } = matchAnyKind(codes);
    switch (match.found) {
      case 'several':
        return verdicts.whichOf(match.identifiers, judge);
      case 'none':
        return openFirstKnown(match.possibleAliases, {
          tone: 'danger',
          title: t('stock.scan.noUnit'),
          detail: t(`scanning.looksLike.${match.look}`),
        });
      case 'identifier': {
        const { identifier, serial } = match;
        return openFirstKnown(
          [identifier],
          verdicts.notInStock(identifier, () =>
            onUnknown({ kind, identifier, serial }),
          ),
        );
      }
    }
  }

  return judge;
}

import type { Refusal } from '@installbay/domain/refusals';
import type { CodeLook } from '@installbay/domain/stock/codes';
import { groupIdentifier, identifierOf } from '@installbay/domain/stock/labels';
import { looksMistyped } from '@installbay/domain/stock/rules';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/hooks/useFailureText';
import { useSession } from '@/hooks/useSession';
import { useWording } from '@/i18n/wording';
import type { Failure } from '@/services/failure';
import { dotted } from '@/utils/dotted';
import type { ScanPurpose } from './scanPurpose';
import { settledBy, type Verdict } from './verdict';

/** The refusals and questions that every purpose words in the same way. */
interface Verdicts {
  mismatch(look: CodeLook, wanted?: UnitKind): Verdict;
  whichOf(identifiers: string[], judge: ScanPurpose['judge']): Verdict;
  notInStock(identifier: string, onReceive: () => void): Verdict;
  unusable(unit: Unit, reason: Refusal): Verdict;
  failed(failure: Failure): Verdict;
}

export function useVerdicts(): Verdicts {
  const { t } = useTranslation();
  const { can } = useSession();
  const { explain } = useWording();
  const describe = useFailureText();

  function notInStock(identifier: string, onReceive: () => void): Verdict {
    const grouped = groupIdentifier(identifier);
    if (!can('stock.receive')) {
      return {
        tone: 'danger',
        title: t('scanning.notInStockAsk'),
        detail: t('scanning.askToReceive', { identifier: grouped }),
      };
    }
    return {
      tone: 'accent',
      title: t('scanning.notInStock'),
      detail: dotted(
        grouped,
        looksMistyped(identifier) ? t('scanning.checkDigit') : null,
      ),
      choices: [
        { label: t('scanning.receiveIt'), choose: settledBy(onReceive) },
      ],
    };
  }

  return {
    notInStock,
    mismatch(look, wanted) {
      const advice = wanted
        ? ` ${t('scanning.scanInstead', { context: wanted })}`
        : '';
      return {
        tone: 'danger',
        title: t('scanning.mismatch'),
        detail: t(`scanning.looksLike.${look}`) + advice,
      };
    },
    whichOf: (identifiers, judge) => ({
      tone: 'accent',
      title: t('scanning.whichOne'),
      choices: identifiers.map(identifier => ({
        label: groupIdentifier(identifier),
        choose: () => judge([identifier]),
      })),
    }),
    unusable: (unit, reason) => ({
      tone: 'danger',
      title: explain(reason),
      detail: groupIdentifier(identifierOf(unit)),
    }),
    failed: failure => ({ tone: 'danger', title: describe(failure) }),
  };
}

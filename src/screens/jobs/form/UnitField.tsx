import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components';
import {
  ReceiveUnitSheet,
  type UnknownUnit,
} from '@/screens/stock/ReceiveUnitSheet';
import { NO_UNIT } from './jobValues';
import { PickedUnit, UncheckedUnit } from './UnitEntryCards';
import { UnitInput } from './UnitInput';
import { useUnitEntry, type UnitBinding } from './useUnitEntry';

interface Props extends UnitBinding {
  /** An identifier for this field that came with the other field's code. */
  offered?: string;
}

/** A job's device or SIM field. */
export function UnitField({ offered, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [unknown, setUnknown] = useState<UnknownUnit | null>(null);
  const entering = useUnitEntry(field, setUnknown);
  const { kind, jobId, value, error } = field;
  const clear = (): void => entering.enter(NO_UNIT);

  return (
    <Labelled label={t(`unitKind.${kind}`)} error={error}>
      {value.state === 'picked' && (
        <PickedUnit unit={value.unit} jobId={jobId} onClear={clear} />
      )}
      {value.state === 'unchecked' && (
        <UncheckedUnit
          kind={kind}
          code={value.text}
          onCheck={() => entering.check(value.text)}
          onClear={clear}
        />
      )}
      {value.state === 'typed' && (
        <UnitInput
          kind={kind}
          text={value.text}
          hasError={Boolean(error)}
          offered={offered}
          entering={entering}
        />
      )}
      {unknown && (
        <ReceiveUnitSheet
          {...unknown}
          onReceived={unit => entering.enter({ state: 'picked', unit })}
          onClose={() => setUnknown(null)}
        />
      )}
    </Labelled>
  );
}

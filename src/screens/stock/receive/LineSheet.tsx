import {
  isUnitLine,
  lineKey,
  type BatchLine,
} from '@installbay/domain/stock/batch';
import {
  BATCH_UNIT_SCHEMAS,
  type BatchUnit,
} from '@installbay/domain/stock/schemas';
import type { UnitKind } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useFormCheck } from '@/hooks/useFormCheck';
import { AliasField, IdentifierField } from '../UnitFields';

interface Props {
  kind: UnitKind;
  line: BatchLine;
  onChange(unit: BatchUnit): void;
  onClose(): void;
}

/** Mends a mistyped line, or gives it its serial or phone number. */
export function LineSheet({
  kind,
  line,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const check = useFormCheck({ schema: BATCH_UNIT_SCHEMAS[kind] });
  const [identifier, setIdentifier] = useState(lineKey(line));
  const [alias, setAlias] = useState((isUnitLine(line) && line.alias) || '');
  const [wasTried, setWasTried] = useState(false);
  const checked = check({ identifier, alias });
  const errors = wasTried ? checked.errors : {};

  function submit(): void {
    setWasTried(true);
    if (checked.input) {
      onClose();
      onChange(checked.input);
    }
  }

  return (
    <ConfirmSheet
      title={t('stock.batch.editLine')}
      confirm={{ label: t('common.done'), onPress: submit }}
      onClose={onClose}
    >
      <IdentifierField
        kind={kind}
        value={identifier}
        error={errors.identifier}
        onChange={setIdentifier}
      />
      <AliasField
        kind={kind}
        value={alias}
        error={errors.alias}
        onChange={setAlias}
      />
    </ConfirmSheet>
  );
}

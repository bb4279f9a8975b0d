import { groupIdentifier, UNIT_FIELDS } from '@installbay/domain/stock/labels';
import { UNIT_SCHEMAS } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Fact } from '@/components';
import { useForm } from '@/hooks/useForm';
import { stockService } from '@/services/stock.service';
import { ProductField } from './ProductField';
import { AliasField, unitValues } from './UnitFields';

export interface UnknownUnit {
  kind: UnitKind;
  identifier: string;
  serial: string | null;
}

interface Props extends UnknownUnit {
  onReceived(unit: Unit): void;
  onClose(): void;
}

/** Receives one unknown unit without leaving the screen that met it. */
export function ReceiveUnitSheet({
  kind,
  identifier,
  serial,
  onReceived,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fields = UNIT_FIELDS[kind];
  const form = useForm({
    draftName: `receive/${identifier}`,
    initialValues: unitValues(
      identifier,
      '',
      kind === 'device' ? serial : null,
    ),
    schema: UNIT_SCHEMAS[kind],
    endpoint: stockService.receiveUnit,
    toRequest: unit => ({ kind, unit }),
    onSaved(unit) {
      onClose();
      onReceived(unit);
    },
  });
  return (
    <ConfirmSheet
      title={t('stock.receiveOne', { context: kind })}
      confirm={{ label: t('stock.receive'), onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      <Fact
        label={t('stock.identifier', { context: kind })}
        value={groupIdentifier(identifier)}
      />
      <ProductField kind={kind} {...form.field(fields.product)} />
      <AliasField kind={kind} {...form.field(fields.alias)} />
    </ConfirmSheet>
  );
}

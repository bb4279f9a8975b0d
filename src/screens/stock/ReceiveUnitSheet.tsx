import { groupIdentifier } from '@installbay/domain/stock/labels';
import {
  deviceSchema,
  simSchema,
  type DeviceInput,
  type SimInput,
} from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GenericSchema } from 'valibot';
import { ConfirmSheet, Fact, TextField } from '@/components';
import { useForm } from '@/hooks/useForm';
import { stockService } from '@/services/stock.service';

interface Props {
  kind: UnitKind;
  identifier: string;
  serial: string | null;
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
  const isDevice = kind === 'device';
  const schema: GenericSchema<unknown, DeviceInput | SimInput> = isDevice
    ? deviceSchema
    : simSchema;
  const form = useForm({
    draftName: `receive/${identifier}`,
    initialValues: {
      imei: identifier,
      model: '',
      serial: serial ?? '',
      iccid: identifier,
      operator: '',
      msisdn: '',
    },
    schema,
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
      <TextField
        label={t('stock.product', { context: kind })}
        keyboard="name"
        {...form.field(isDevice ? 'model' : 'operator')}
      />
      <TextField
        label={t('stock.alias', { context: kind })}
        keyboard={isDevice ? 'code' : 'phone'}
        {...form.field(isDevice ? 'serial' : 'msisdn')}
      />
    </ConfirmSheet>
  );
}

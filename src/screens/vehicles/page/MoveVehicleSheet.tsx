import type { FieldRefusals } from '@installbay/domain/validation';
import { whyNotMove, whyNotMoveTo } from '@installbay/domain/vehicles/rules';
import { ownerSchema } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice, Sheet, type Choice } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/i18n/wording';
import { CustomerField } from '@/screens/customers/CustomerField';
import { vehiclesService } from '@/services/vehicles.service';

const NO_BUYER: { customer: Choice | null } = { customer: null };

interface Props {
  vehicle: Vehicle;
  onClose(): void;
}

export function MoveVehicleSheet({ vehicle, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { explain } = useWording();
  const { id, plate } = vehicle;
  const form = useForm({
    initialValues: NO_BUYER,
    schema: ownerSchema,
    toInput: ({ customer }) => ({ customerId: customer?.id }),
    refusalsOf({ customerId }): FieldRefusals {
      const reason = whyNotMoveTo(vehicle, customerId);
      return reason ? { customerId: reason } : {};
    },
    endpoint: vehiclesService.moveVehicle,
    toRequest: input => ({ id, ...input }),
    onSaved({ customerName }) {
      toast(t('vehicles.moving.done', { plate, customer: customerName }));
      onClose();
    },
  });
  const title = t('vehicles.moving.title', { plate });

  const obstacle = whyNotMove(vehicle);
  if (obstacle) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="accent" title={explain(obstacle)} />
        <Button label={t('common.close')} look="outline" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={title}
      message={t('vehicles.moving.message', { customer: vehicle.customerName })}
      confirm={{ label: t('vehicles.moving.confirm'), onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      <CustomerField {...form.field('customer')} />
    </ConfirmSheet>
  );
}

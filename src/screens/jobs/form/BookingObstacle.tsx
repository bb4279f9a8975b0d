import { whyNotBook } from '@installbay/domain/jobs/rules';
import type { RefusalCode } from '@installbay/domain/refusals';
import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import type { Form } from '@/hooks/useForm';
import { useLinks, type Link } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useWording } from '@/i18n/wording';
import type { JobValues } from './jobValues';

const OTHER_TYPE = { install: 'removal', removal: 'install' } as const;

interface Props {
  form: Form<JobValues>;
  vehicle: VehicleDetail;
}

/** Why this vehicle cannot take the job, and the way round it. */
export function BookingObstacle({ form, vehicle }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { explain } = useWording();
  const { can } = useSession();
  const links = useLinks();
  const { type, customer } = form.values;
  const { scheduledJob } = vehicle;
  const owner = { id: vehicle.customerId, name: vehicle.customerName };
  const customerId = (customer ?? owner).id;
  const reason = whyNotBook(vehicle, { type, customerId }, null);
  if (!reason) {
    return null;
  }

  function wayRound(code: RefusalCode): { label: string; onPress: Link } {
    switch (code) {
      case 'vehicleOfAnotherCustomer':
        return {
          label: t('jobs.bookFor', { customer: owner.name }),
          onPress: () => form.change({ customer: owner }),
        };
      case 'vehicleAlreadyBooked':
        return {
          label: t('jobs.openJob', { job: scheduledJob?.number }),
          onPress: scheduledJob ? links.job(scheduledJob) : undefined,
        };
      case 'customerDeleted':
        return {
          label: t('jobs.openCustomer'),
          onPress: can('customers.write')
            ? links.customer(owner.id)
            : undefined,
        };
      default:
        return {
          label: t('jobs.bookInstead', { context: OTHER_TYPE[type] }),
          onPress: () => form.change({ type: OTHER_TYPE[type] }),
        };
    }
  }

  const { label, onPress } = wayRound(reason.code);
  return (
    <Notice
      tone="accent"
      title={explain(reason)}
      detail={onPress ? undefined : t('jobs.askOffice')}
      actions={onPress && [{ label, onPress }]}
    />
  );
}

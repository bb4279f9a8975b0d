import { JOB_PERMISSIONS } from '@installbay/domain/permissions';
import type { Obstacle } from '@installbay/domain/renewals/rules';
import type { RenewalDetail } from '@installbay/domain/renewals/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useLinks, type Link } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';

interface Props {
  renewal: RenewalDetail;
  obstacle: Obstacle;
}

/** Says why a vehicle cannot simply be renewed, and offers the step that would change that. */
export function ObstacleNotice({ renewal, obstacle }: Props): ReactElement {
  const { t } = useTranslation();
  const { label, onPress } = useWayForward(renewal, obstacle);
  return (
    <Notice
      tone="accent"
      title={t(`renewals.obstacle.${obstacle}.title`)}
      detail={t(`renewals.obstacle.${obstacle}.detail`)}
      actions={onPress && [{ label, onPress }]}
    />
  );
}

function useWayForward(
  { id, plate, customerId, customerName, scheduledJob }: RenewalDetail,
  obstacle: Obstacle,
): { label: string; onPress: Link } {
  const { t } = useTranslation();
  const stack = useStack();
  const links = useLinks();
  const { can } = useSession();

  if (obstacle === 'customerDeleted') {
    return {
      label: t('renewals.openCustomer'),
      onPress: links.customer(customerId),
    };
  }
  if (obstacle === 'noFee') {
    const edit = (): void => stack.push('EditVehicle', { id });
    return {
      label: t('renewals.setFee'),
      onPress: can('customers.write') ? edit : undefined,
    };
  }
  if (scheduledJob) {
    return {
      label: t('vehicles.page.openJob', { job: scheduledJob.number }),
      onPress: links.job(scheduledJob),
    };
  }
  const book = (): void =>
    stack.push('NewJob', {
      customer: { id: customerId, name: customerName },
      vehicle: { id, name: plate },
    });
  return {
    label: t('vehicles.page.book_install'),
    onPress: can(...JOB_PERMISSIONS) ? book : undefined,
  };
}

import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, RecordRow, RowGroup } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { RenewalPill } from '@/screens/renewals/RenewalPill';
import { OwnerRow } from '../OwnerRow';

export function OwnerAndRenewal({
  vehicle,
}: {
  vehicle: VehicleDetail;
}): ReactElement {
  const { t } = useTranslation();
  const openRenewal = useLinks().renewal(vehicle.id);
  return (
    <RowGroup>
      <OwnerRow {...vehicle.customer} />
      {openRenewal && (
        <RecordRow
          icon={RECORD_ICONS.renewal}
          title={t('renewals.renewal')}
          subtitle={t('vehicles.page.renewalHint')}
          trailing={
            vehicle.status === 'active' && <RenewalPill renewal={vehicle} />
          }
          onPress={openRenewal}
        />
      )}
    </RowGroup>
  );
}

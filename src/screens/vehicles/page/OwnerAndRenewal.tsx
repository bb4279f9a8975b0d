import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, RecordRow, Row, RowGroup, Text } from '@/components';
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
          title={
            <Row gap="small" wraps>
              <Text variant="heading">{t('renewals.renewal')}</Text>
              {vehicle.status === 'active' && <RenewalPill renewal={vehicle} />}
            </Row>
          }
          subtitle={t('vehicles.page.renewalHint')}
          onPress={openRenewal}
        />
      )}
    </RowGroup>
  );
}

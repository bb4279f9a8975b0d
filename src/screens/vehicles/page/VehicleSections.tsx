import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CallButton,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SectionTitle,
  UnitRow,
  UnitStatusPill,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { RenewalPill } from '@/screens/renewals/RenewalPill';
import { dotted } from '@/utils/dotted';

interface Props {
  vehicle: VehicleDetail;
}

export function OwnerAndRenewal({ vehicle }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { id, name, phone, deletedAt } = vehicle.customer;
  const openRenewal = links.renewal(vehicle.id);
  return (
    <RowGroup>
      <RecordRow
        icon={RECORD_ICONS.customer}
        title={name}
        subtitle={dotted(deletedAt && t('vehicles.page.ownerDeleted'), phone)}
        control={<CallButton name={name} phone={phone} />}
        onPress={links.customer(id)}
      />
      {openRenewal && (
        <RecordRow
          icon={RECORD_ICONS.renewal}
          title={t('vehicles.page.renewal')}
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

export function TrackerSection({ vehicle }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { units = [] } = vehicle;
  return (
    <>
      <SectionTitle title={t('vehicles.page.tracker')} />
      <RowGroup>
        {units.map(unit => (
          <UnitRow
            key={unit.id}
            unit={unit}
            trailing={
              unit.status !== 'installed' && (
                <UnitStatusPill status={unit.status} />
              )
            }
            onPress={links.unit(unit)}
          />
        ))}
        {units.length === 0 && <TrackerState vehicle={vehicle} />}
      </RowGroup>
    </>
  );
}

/** Stands in for the units when there are none, or this person may not see stock. */
function TrackerState({ vehicle }: Props): ReactElement {
  const { t } = useTranslation();
  const icon = RECORD_ICONS.device;
  if (vehicle.deviceId) {
    return <RecordRow icon={icon} title={t('vehicles.page.trackerFitted')} />;
  }
  if (vehicle.status === 'active') {
    return (
      <RecordRow
        icon={icon}
        tone="accent"
        title={t('vehicles.page.trackerUnrecorded')}
        subtitle={t('vehicles.page.trackerUnrecordedHint')}
      />
    );
  }
  return <RecordRow icon={icon} title={t('vehicles.page.noTracker')} />;
}

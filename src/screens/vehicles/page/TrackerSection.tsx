import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SectionTitle,
  UnitRow,
  UnitStatusPill,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';

interface Props {
  vehicle: VehicleDetail;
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

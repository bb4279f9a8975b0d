import type { UnitDetail } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Plate, RECORD_ICONS, RecordRow, RowGroup } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { dotted } from '@/utils/dotted';

/** Where a unit is, and the job that will move it next. */
export function UnitPlaces({
  unit,
}: {
  unit: UnitDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const links = useLinks();
  const { nameMoment } = useDates();
  const { vehicleId, plate, hold } = unit;
  if (!vehicleId && !hold) {
    return null;
  }
  return (
    <RowGroup>
      {vehicleId && plate && (
        <RecordRow
          icon={RECORD_ICONS.vehicle}
          title={<Plate plate={plate} />}
          subtitle={t('stock.unit.fittedTo')}
          onPress={links.vehicle(vehicleId)}
        />
      )}
      {unit.kind === 'sim' && unit.deviceId && (
        <RecordRow
          icon={RECORD_ICONS.device}
          title={t('stock.unit.itsDevice')}
          onPress={links.unit({ kind: 'device', id: unit.deviceId })}
        />
      )}
      {hold && (
        <RecordRow
          icon={vehicleId ? RECORD_ICONS.removal : RECORD_ICONS.install}
          tone="accent"
          title={t(
            vehicleId ? 'stock.unit.removalBooked' : 'stock.unit.heldFor',
            { job: hold.number },
          )}
          subtitle={dotted(nameMoment(hold.scheduledAt), hold.technicianName)}
          onPress={links.job(hold)}
        />
      )}
    </RowGroup>
  );
}

import type { Instant } from '@installbay/domain/days';
import { isMoreThan } from '@installbay/domain/money';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FiguresCard,
  Hero,
  Identity,
  Plate,
  RECORD_ICONS,
  Row,
  VehicleStatusPill,
} from '@/components';
import { useFormat } from '@/i18n/wording';

interface Props {
  vehicle: Vehicle;
  savedAt: Instant | null;
}

export function VehicleHero({ vehicle, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { renewalExpiry, renewalFee } = vehicle;
  const notSet = t('vehicles.page.notSet');
  const figures = [
    {
      label: t('vehicles.page.renewalDate'),
      value: renewalExpiry ? format.day(renewalExpiry) : notSet,
    },
    renewalFee !== undefined && {
      label: t('vehicles.page.fee'),
      value: isMoreThan(renewalFee, '0') ? format.money(renewalFee) : notSet,
    },
  ];
  return (
    <Hero savedAt={savedAt} card={<FiguresCard figures={figures} />}>
      <Identity
        mark={RECORD_ICONS.vehicle}
        title={
          <Row gap="small" wraps>
            <Plate plate={vehicle.plate} />
            <VehicleStatusPill status={vehicle.status} />
          </Row>
        }
        lines={[makeAndModel(vehicle)]}
      />
    </Hero>
  );
}

import type { Instant } from '@installbay/domain/days';
import { hasFee } from '@installbay/domain/renewals/rules';
import { renewalState } from '@installbay/domain/renewals/timing';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FiguresCard,
  Hero,
  Identity,
  Plate,
  Row,
  type Figure,
  type IconSource,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useFormat } from '@/i18n/wording';

interface Props {
  vehicle: Vehicle;
  icon: IconSource;
  pill: ReactElement;
  savedAt: Instant | null;
}

/** The head of a vehicle's page, and of its renewal's. */
export function VehicleHero({
  vehicle,
  icon,
  pill,
  savedAt,
}: Props): ReactElement {
  const figures = [useExpiryFigure(vehicle), useFeeFigure(vehicle)];
  return (
    <Hero savedAt={savedAt} card={<FiguresCard figures={figures} />}>
      <Identity
        mark={icon}
        title={
          <Row gap="small" wraps>
            <Plate plate={vehicle.plate} />
            {pill}
          </Row>
        }
        lines={[makeAndModel(vehicle)]}
      />
    </Hero>
  );
}

function useExpiryFigure({ status, renewalExpiry }: Vehicle): Figure {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();
  if (!renewalExpiry) {
    return { label: t('renewals.expires'), value: t('renewals.notSet') };
  }
  const hasExpired = renewalState(renewalExpiry, today) === 'overdue';
  return {
    label: t(hasExpired ? 'renewals.expired' : 'renewals.expires'),
    value: format.day(renewalExpiry),
    // Nothing is late on a vehicle that has no tracker.
    color: hasExpired && status === 'active' ? 'danger' : 'brand',
  };
}

function useFeeFigure(vehicle: Vehicle): Figure | false {
  const { t } = useTranslation();
  const format = useFormat();
  if (vehicle.renewalFee === undefined) {
    return false;
  }
  return {
    label: t('renewals.fee'),
    value: hasFee(vehicle)
      ? format.money(vehicle.renewalFee)
      : t('renewals.notSet'),
  };
}

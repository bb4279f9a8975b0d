import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  PendingScreen,
  RECORD_ICONS,
  Screen,
  SectionTitle,
  VehicleStatusPill,
} from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { Timeline } from '@/screens/timeline/Timeline';
import { vehiclesService } from '@/services/vehicles.service';
import { VehicleHero } from '../VehicleHero';
import { OwnerAndRenewal } from './OwnerAndRenewal';
import { TrackerSection } from './TrackerSection';
import { VehicleFooter } from './VehicleFooter';
import { VehicleMenu } from './VehicleMenu';

export function VehicleScreen({ route }: ScreenProps<'Vehicle'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const read = useRead(vehiclesService.getVehicle, route.params.id);
  const vehicle = read.data;
  if (!vehicle) {
    return <PendingScreen title={t('vehicles.vehicle')} read={read} />;
  }
  return (
    <Screen>
      <Header
        title={t('vehicles.vehicle')}
        glows
        actions={can('customers.write') && <VehicleMenu vehicle={vehicle} />}
      />
      <Timeline
        subject={{ kind: 'vehicle', id: vehicle.id }}
        record={read}
        renderHeader={savedAt => (
          <>
            <VehicleHero
              vehicle={vehicle}
              icon={RECORD_ICONS.vehicle}
              pill={<VehicleStatusPill status={vehicle.status} />}
              savedAt={savedAt}
            />
            <OwnerAndRenewal vehicle={vehicle} />
            <TrackerSection vehicle={vehicle} />
            <SectionTitle title={t('vehicles.page.history')} />
          </>
        )}
      />
      <VehicleFooter vehicle={vehicle} />
    </Screen>
  );
}

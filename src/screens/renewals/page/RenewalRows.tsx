import type { Renewal } from '@installbay/domain/renewals/types';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, RecordRow, RowGroup } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { OwnerRow } from '@/screens/vehicles/OwnerRow';

interface Props {
  renewal: Renewal;
  onChangeExpiry(): void;
}

/** Where a renewal leads: its customer, its vehicle, and Change expiry. */
export function RenewalRows({ renewal, onChangeExpiry }: Props): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  return (
    <RowGroup>
      <OwnerRow
        id={renewal.customerId}
        name={renewal.customerName}
        phone={renewal.customerPhone}
        deletedAt={renewal.customerDeletedAt}
      />
      <RecordRow
        icon={RECORD_ICONS.vehicle}
        title={renewal.plate}
        subtitle={t('renewals.openVehicle')}
        onPress={links.vehicle(renewal.id)}
      />
      <RecordRow
        icon={CalendarCog}
        title={t('renewals.changeExpiry')}
        subtitle={t('renewals.changeExpiryHint')}
        onPress={onChangeExpiry}
      />
    </RowGroup>
  );
}

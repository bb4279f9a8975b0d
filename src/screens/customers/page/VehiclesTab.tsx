import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailList,
  RECORD_ICONS,
  SearchBox,
  SectionTitle,
  type Action,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';
import { VehicleRow } from '@/screens/vehicles/VehicleRow';
import { vehiclesService } from '@/services/vehicles.service';
import type { TabProps } from './tabProps';

const SMALLEST_SEARCHED_FLEET = 10;

export function VehiclesTab({
  customer: { id, name, vehicleCount, deletedAt },
  record,
  renderHeader,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const search = useSearch();
  const vehicles = useList(vehiclesService.listVehicles, {
    customerId: id,
    q: search.query,
  });
  const mayAdd = can('customers.write') && !deletedAt;
  const add: Action = {
    label: t('vehicles.add'),
    onPress: () => stack.push('NewVehicle', { customer: { id, name } }),
  };
  const hasSearch =
    vehicleCount >= SMALLEST_SEARCHED_FLEET || search.text !== '';

  return (
    <DetailList
      record={record}
      list={vehicles}
      layout="rows"
      renderHeader={savedAt => (
        <>
          {renderHeader(savedAt)}
          {vehicleCount > 0 && (
            <SectionTitle
              title={t('customers.vehicleCount', { count: vehicleCount })}
              action={mayAdd ? add : undefined}
            />
          )}
          {hasSearch && (
            <SearchBox
              search={search}
              hint={t('vehicles.searchHint')}
              isOutlined
            />
          )}
        </>
      )}
      renderItem={vehicle => <VehicleRow vehicle={vehicle} />}
      searched={search.query}
      empty={{
        icon: RECORD_ICONS.vehicle,
        title: t('vehicles.emptyTitle'),
        message: t('vehicles.emptyMessage'),
        action: mayAdd && add,
      }}
    />
  );
}

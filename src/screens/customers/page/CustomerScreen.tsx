import type { Instant } from '@installbay/domain/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CallButton,
  Header,
  PendingScreen,
  Screen,
  Segments,
} from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { customersService } from '@/services/customers.service';
import { CustomerFooter } from './CustomerFooter';
import { CustomerHero } from './CustomerHero';
import { CustomerMenu } from './CustomerMenu';
import { HistoryTab, InvoicesTab, PaymentsTab } from './RecordTabs';
import { VehiclesTab } from './VehiclesTab';

const TABS = [
  { name: 'vehicles', needs: 'customers.view', List: VehiclesTab },
  { name: 'invoices', needs: 'billing.view', List: InvoicesTab },
  { name: 'payments', needs: 'billing.view', List: PaymentsTab },
  { name: 'history', needs: 'customers.view', List: HistoryTab },
] as const;

export function CustomerScreen({
  route,
}: ScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const [pickedName, setPickedName] = useState('vehicles');
  const read = useRead(customersService.getCustomer, route.params.id);
  const customer = read.data;
  if (!customer) {
    return <PendingScreen title={t('customers.customer')} read={read} />;
  }

  const tabs = TABS.filter(({ needs }) => can(needs));
  const tab = tabs.find(({ name }) => name === pickedName) ?? TABS[0];
  const renderHeader = (savedAt: Instant | null): ReactElement => (
    <>
      <CustomerHero customer={customer} savedAt={savedAt} />
      <Segments
        options={tabs.map(({ name }) => ({
          value: name,
          label: t(`customers.page.${name}`),
        }))}
        value={tab.name}
        onChange={setPickedName}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={t('customers.customer')}
        glows
        actions={
          <>
            <CallButton
              name={customer.name}
              phone={customer.phone}
              tone="glass"
            />
            {can('customers.write') && <CustomerMenu customer={customer} />}
          </>
        }
      />
      <tab.List customer={customer} record={read} renderHeader={renderHeader} />
      <CustomerFooter customer={customer} />
    </Screen>
  );
}

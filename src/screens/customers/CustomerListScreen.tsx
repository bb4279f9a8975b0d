import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  PagedList,
  RECORD_ICONS,
  SavedDataBanner,
  Screen,
  SearchBox,
  Segments,
  type Action,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';
import { customersService } from '@/services/customers.service';
import { CustomerRow } from './CustomerRow';

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const search = useSearch();
  const [showsDeleted, setShowsDeleted] = useState(false);
  const customers = useList(customersService.listCustomers, {
    q: search.query,
    // Left out when off, so that this list and the pickers share their saved data.
    deleted: showsDeleted || undefined,
  });

  const empty = showsDeleted
    ? {
        icon: ArchiveRestore,
        title: t('customers.noneDeletedTitle'),
        message: t('customers.noneDeletedMessage'),
      }
    : {
        icon: RECORD_ICONS.customer,
        title: t('customers.emptyTitle'),
        message: t('customers.emptyMessage'),
      };
  const add: Action = {
    label: t('customers.add'),
    onPress: () => stack.push('NewCustomer'),
  };

  return (
    <Screen>
      <Header
        title={t('customers.title')}
        subtitle={
          customers.data &&
          t('customers.count', { count: customers.data.count })
        }
      >
        <SearchBox search={search} hint={t('customers.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={customers.savedAt} />
      <PagedList
        list={customers}
        layout="rows"
        header={
          <Segments
            options={[
              { value: false, label: t('customers.current') },
              { value: true, label: t('customers.deleted') },
            ]}
            value={showsDeleted}
            onChange={setShowsDeleted}
          />
        }
        renderItem={customer => <CustomerRow customer={customer} />}
        searched={search.query}
        empty={empty}
        add={can('customers.write') && !showsDeleted && add}
      />
    </Screen>
  );
}

import {
  STAFF_STATUSES,
  type StaffStatus,
} from '@installbay/domain/staff/schemas';
import type { StaffMember } from '@installbay/domain/staff/types';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  Monogram,
  PagedList,
  Pill,
  RecordRow,
  SavedDataBanner,
  Screen,
  SearchBox,
  Segments,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { staffService } from '@/services/staff.service';
import { dotted } from '@/utils/dotted';

export function StaffListScreen({
  navigation,
}: ScreenProps<'StaffList'>): ReactElement {
  const { t } = useTranslation();
  const { company, staff } = useSession();
  const search = useSearch();
  const [status, setStatus] = useState<StaffStatus>('active');
  const people = useList(staffService.listStaff, { status, q: search.query });
  const options = STAFF_STATUSES.map(value => ({
    value,
    label: t(`staff.status.${value}`),
  }));

  function renderPerson(person: StaffMember): ReactElement {
    const standing = dotted(
      person.roleName,
      person.mustChangePassword ? t('staff.noPasswordYet') : null,
    );
    return (
      <RecordRow
        leading={<Monogram of={person.name} />}
        title={person.name}
        subtitle={`${standing}\n${person.email}`}
        trailing={
          person.id === staff.id && (
            <Pill label={t('staff.you')} tone="accent" />
          )
        }
        onPress={() => navigation.push('StaffMember', { id: person.id })}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('staff.title')} subtitle={company.name}>
        <SearchBox search={search} hint={t('staff.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={people.savedAt} />
      <PagedList
        list={people}
        layout="rows"
        header={
          <Segments options={options} value={status} onChange={setStatus} />
        }
        renderItem={renderPerson}
        searched={search.query}
        empty={{
          icon: IdCard,
          title: t(`staff.empty.${status}`),
          message: t('staff.emptyMessage'),
        }}
        add={{
          label: t('staff.add'),
          onPress: () => navigation.push('NewStaffMember'),
        }}
      />
    </Screen>
  );
}

import type { Day } from '@installbay/domain/days';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Monogram, PickerSheet, type Choice } from '@/components';
import { useDates } from '@/hooks/useDates';
import type { FieldBinding } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { jobsService } from '@/services/jobs.service';

interface Props extends FieldBinding<Choice | null> {
  /** The day whose load is shown beside each name. */
  day: Day;
  offersAll?: boolean;
  onClose(): void;
}

export function TechnicianChoices({
  day,
  value,
  onChange,
  offersAll,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { nameDay } = useDates();
  const search = useSearch();
  const technicians = useList(jobsService.listTechnicians, {
    day,
    q: search.query,
  });

  function pickAll(): void {
    onClose();
    onChange(null);
  }

  return (
    <PickerSheet
      title={t('jobs.technician')}
      search={search}
      searchHint={t('jobs.technicianSearchHint')}
      list={technicians}
      pickedId={value?.id}
      header={
        offersAll &&
        value && (
          <Button
            label={t('jobs.allTechnicians')}
            icon={Users}
            look="outline"
            isCompact
            onPress={pickAll}
          />
        )
      }
      empty={{
        icon: Users,
        title: t('jobs.noTechnicians'),
        message: t('jobs.noTechniciansMessage'),
      }}
      describe={({ name, jobCount }) => ({
        leading: <Monogram of={name} />,
        title: name,
        subtitle: t('jobs.load', { count: jobCount, day: nameDay(day) }),
      })}
      onPick={({ id, name }) => onChange({ id, name })}
      onClose={onClose}
    />
  );
}

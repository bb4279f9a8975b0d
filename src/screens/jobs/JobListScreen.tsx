import { isLate } from '@installbay/domain/jobs/rules';
import {
  JOB_STATUSES,
  type Job,
  type JobStatus,
} from '@installbay/domain/jobs/types';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  IconButton,
  PagedList,
  SavedDataBanner,
  Screen,
  SearchBox,
  Segments,
  type Choice,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ListScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { jobsService } from '@/services/jobs.service';
import { dotted } from '@/utils/dotted';
import { JobCard } from './JobCard';
import { TechnicianChoices } from './TechnicianChoices';

export function JobListScreen({
  route,
}: ListScreenProps<'JobList'>): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can, company } = useSession();
  const { today, dayOf, nameDay } = useDates();
  const day = route.params?.day;
  const search = useSearch();
  const [status, setStatus] = useState<JobStatus>('scheduled');
  const [technician, setTechnician] = useState<Choice | null>(
    route.params?.technician ?? null,
  );
  const [isFiltering, setIsFiltering] = useState(false);
  const jobs = useList(jobsService.listJobs, {
    status,
    day,
    technicianId: technician?.id,
    q: search.query,
  });

  const whose = can('jobs.assign')
    ? (technician?.name ?? t('jobs.allTechnicians'))
    : t('jobs.myJobs');
  const counts: Partial<Record<JobStatus, number>> = {
    scheduled: jobs.data?.scheduledCount,
    completed: jobs.data?.completedCount,
  };
  const options = JOB_STATUSES.map(value => ({
    value,
    label: t(`jobStatus.${value}`),
    count: counts[value],
  }));

  function sectionOf(job: Job): string {
    return isLate(job, today, company.timeZone)
      ? t('jobs.late')
      : nameDay(dayOf(job.completedAt ?? job.scheduledAt));
  }

  return (
    <Screen>
      <Header
        title={t('jobs.title')}
        subtitle={dotted(day && nameDay(day), whose)}
        actions={
          can('jobs.assign') && (
            <IconButton
              label={t('jobs.filterByTechnician')}
              icon={SlidersHorizontal}
              tone="glass"
              onPress={() => setIsFiltering(true)}
            />
          )
        }
      >
        <SearchBox search={search} hint={t('jobs.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={jobs.savedAt} />
      <PagedList
        list={jobs}
        layout="cards"
        header={
          <Segments options={options} value={status} onChange={setStatus} />
        }
        sectionOf={sectionOf}
        renderItem={job => <JobCard job={job} />}
        searched={search.query}
        empty={{
          icon: Wrench,
          title: t(`jobs.empty.${status}`),
          message: t('jobs.emptyMessage'),
        }}
        add={{ label: t('jobs.newJob'), onPress: () => stack.push('NewJob') }}
      />
      {isFiltering && (
        <TechnicianChoices
          day={day ?? today}
          value={technician}
          onChange={setTechnician}
          offersAll
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

import type { Job, WorkDay } from '@installbay/domain/jobs/types';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FiguresCard,
  Plate,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { dotted } from '@/utils/dotted';
import { JobStatusPill } from '../JobStatusPill';
import { NextJobCard } from './NextJobCard';

export function WorkDayFigures({ work }: { work: WorkDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FiguresCard
      figures={[
        { label: t('jobs.day.toDo'), value: format.number(work.toDo) },
        {
          label: t('jobs.day.doneToday'),
          value: format.number(work.doneToday),
        },
        {
          label: t('jobs.late'),
          value: format.number(work.late),
          color: work.late > 0 ? 'danger' : 'brand',
        },
      ]}
    />
  );
}

/** The body of a technician's Home. */
export function WorkDaySections({ work }: { work: WorkDay }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const format = useFormat();
  const { today } = useDates();
  const { id, name } = useSession().staff;
  return (
    <>
      {work.nextJob && <NextJobCard job={work.nextJob} />}
      <SectionTitle
        title={t('jobs.day.todaysJobs')}
        action={{
          label: t('common.seeAll'),
          onPress: () => stack.push('JobList', { technician: { id, name } }),
        }}
      />
      <RowGroup>
        {work.jobs.map(job => (
          <DayRow key={job.id} job={job} />
        ))}
        {work.jobs.length === 0 && (
          <RecordRow
            icon={CalendarCheck}
            title={t('jobs.day.nothingToday')}
            subtitle={t('jobs.day.nothingTodayHint')}
            onPress={() => stack.push('NewJob')}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('commissions.mine')} />
      <RowGroup>
        <RecordRow
          icon={RECORD_ICONS.commission}
          tone="success"
          onPress={() => stack.push('Commission')}
          title={
            <Text variant="title">{format.money(work.monthCommission)}</Text>
          }
          subtitle={t('jobs.day.installsIn', {
            count: work.monthInstalls,
            month: format.month(today),
          })}
        />
      </RowGroup>
    </>
  );
}

function DayRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { timeOrDay } = useDates();
  return (
    <RecordRow
      leading={
        <Text variant="heading" style={styles.when}>
          {withPeriodBelow(timeOrDay(job.completedAt ?? job.scheduledAt))}
        </Text>
      }
      title={<Plate plate={job.plate} />}
      subtitle={dotted(t(`jobType.${job.type}`), job.customerName)}
      trailing={<JobStatusPill job={job} />}
      onPress={useLinks().job(job)}
    />
  );
}

/** Puts the AM or PM of a 12-hour clock on its own line, so that the plates stay in one column. */
function withPeriodBelow(time: string): string {
  return time.replace(/(:\d\d)\s/, '$1\n');
}

const styles = StyleSheet.create({ when: { minWidth: 48 } });

import type { Job } from '@installbay/domain/jobs/types';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  IconTile,
  Plate,
  RECORD_ICONS,
  Row,
  Text,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { dotted } from '@/utils/dotted';
import { JobStatusPill } from './JobStatusPill';

export function JobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { timeOrDay } = useDates();
  const [firstName] = job.technicianName.split(' ');
  return (
    <Card onPress={useLinks().job(job)}>
      <Row>
        <IconTile
          icon={RECORD_ICONS[job.type]}
          tone={job.type === 'install' ? 'accent' : 'neutral'}
        />
        <Column gap="hair" grows>
          <Plate plate={job.plate} />
          <Text variant="secondary" numberOfLines={1}>
            {dotted(
              t(
                job.alreadyFitted
                  ? 'jobs.alreadyFitted'
                  : `jobType.${job.type}`,
              ),
              makeAndModel(job),
            )}
          </Text>
        </Column>
        <JobStatusPill job={job} />
      </Row>
      <Divider />
      <Row>
        <Column grows>
          <Text variant="strong" numberOfLines={1}>
            {job.customerName}
          </Text>
        </Column>
        <Text variant="secondary">
          {dotted(timeOrDay(job.completedAt ?? job.scheduledAt), firstName)}
        </Text>
      </Row>
    </Card>
  );
}

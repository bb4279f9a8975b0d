import type { JobDetail } from '@installbay/domain/jobs/types';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Printer from 'lucide-react-native/icons/printer';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  Button,
  Footer,
  Header,
  MenuButton,
  Notice,
  RECORD_ICONS,
  SavedDataBanner,
  Screen,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import type { Read } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { dotted } from '@/utils/dotted';
import { choicesOf } from '../form/jobValues';
import { JobParties } from '../JobParties';
import { JobMoves, VisitFacts } from './RecordSections';
import { UndoSheet } from './UndoSheet';
import { useLeftoverDraft } from './useLeftoverDraft';
import { usePrintJobSlip } from './usePrintJobSlip';

interface Props {
  job: JobDetail;
  read: Read<JobDetail>;
}

/** A completed or cancelled job, which can be read but not edited. */
export function JobRecord({ job, read }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const format = useFormat();
  const { nameMoment } = useDates();
  const printSlip = usePrintJobSlip(job);
  const { can } = useSession();
  const [isUndoing, setIsUndoing] = useState(false);
  useLeftoverDraft(job);
  const undo = job.status === 'completed' &&
    can('staff.admin') && {
      label: t('jobs.undo.action'),
      hint: t('jobs.undo.hint'),
      icon: Undo,
      isDestructive: true,
      onPress: () => setIsUndoing(true),
    };
  const endedAt = job.cancelledAt ?? job.completedAt;
  const leftVehicleBare =
    job.status === 'completed' &&
    job.type === 'removal' &&
    job.vehicleStatus === 'removed';

  return (
    <Screen>
      <Header
        title={dotted(t(`jobType.${job.type}`), job.number)}
        subtitle={dotted(
          t(`jobStatus.${job.status}`),
          endedAt && nameMoment(endedAt),
        )}
        actions={<MenuButton title={job.number} actions={[undo]} />}
      />
      <SavedDataBanner savedAt={read.savedAt} />
      <Body onRefresh={read.refresh}>
        {job.cancelledAt && (
          <Notice
            tone="accent"
            title={t(
              job.completedAt
                ? 'jobs.record.undoneBy'
                : 'jobs.record.cancelledBy',
              {
                name: job.cancelledByName,
                when: format.dayAndTime(job.cancelledAt),
              },
            )}
            detail={job.cancelReason ?? undefined}
          />
        )}
        <JobParties job={job} />
        {job.moves.length > 0 && <JobMoves job={job} />}
        <VisitFacts job={job} />
        {leftVehicleBare && (
          <Button
            label={t('jobs.fitReplacement')}
            icon={RECORD_ICONS.install}
            look="outline"
            onPress={() => stack.push('NewJob', choicesOf(job))}
          />
        )}
      </Body>
      <Footer>
        {job.status === 'completed' ? (
          <Button
            label={t('jobs.printSlip')}
            icon={Printer}
            grows
            onPress={printSlip}
          />
        ) : (
          <Button
            label={t('jobs.bookAgain')}
            icon={CalendarPlus}
            grows
            onPress={() =>
              stack.push('NewJob', { type: job.type, ...choicesOf(job) })
            }
          />
        )}
      </Footer>
      {isUndoing && <UndoSheet job={job} onClose={() => setIsUndoing(false)} />}
    </Screen>
  );
}

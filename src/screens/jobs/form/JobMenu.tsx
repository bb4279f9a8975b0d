import type { Job } from '@installbay/domain/jobs/types';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, ReasonSheet } from '@/components';
import { useToast } from '@/hooks/useToast';
import { jobsService } from '@/services/jobs.service';

interface Props {
  job: Job;
  onCancelled(): void;
}

export function JobMenu({ job, onCancelled }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancel = {
    label: t('jobs.cancelJob'),
    hint: t('jobs.cancelHint'),
    icon: Ban,
    isDestructive: true,
    onPress: () => setIsCancelling(true),
  };
  return (
    <>
      <MenuButton title={job.number} actions={[cancel]} />
      {isCancelling && (
        <ReasonSheet
          id={job.id}
          endpoint={jobsService.cancelJob}
          title={t('jobs.cancelTitle', { job: job.number })}
          message={t('jobs.cancelMessage')}
          confirmLabel={t('jobs.cancelJob')}
          cancelLabel={t('jobs.keepJob')}
          onSaved={() => {
            onCancelled();
            toast(t('jobs.cancelled', { job: job.number }));
          }}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

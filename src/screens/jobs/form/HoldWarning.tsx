import type { Unit } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';

export function HoldWarning({
  unit,
  jobId,
}: {
  unit: Unit;
  jobId: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!unit.heldBy || unit.heldBy.id === jobId) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      title={t('refusals.unitHeld', {
        context: unit.kind,
        job: unit.heldBy.number,
      })}
      detail={t('jobs.takesHold')}
    />
  );
}

import type { Commission } from '@installbay/domain/commissions/types';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Plate, RECORD_ICONS, RecordRow, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { dotted } from '@/utils/dotted';

export function CommissionRow({ line }: { line: Commission }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  const { nameDay, dayOf } = useDates();
  const isJob = line.sourceType === 'job';
  return (
    <RecordRow
      icon={line.takenBack ? Undo : RECORD_ICONS[isJob ? 'install' : 'renewal']}
      tone={line.takenBack ? 'accent' : 'success'}
      title={<Plate plate={line.plate} />}
      subtitle={dotted(
        nameDay(dayOf(line.createdAt)),
        line.jobNumber ?? t('commissions.renewal'),
      )}
      trailing={
        <>
          <Text variant="heading">{format.money(line.amount)}</Text>
          {line.takenBack && (
            <Pill label={t('commissions.takenBack')} tone="accent" />
          )}
        </>
      }
      onPress={
        isJob
          ? links.job({ id: line.sourceId, technicianId: line.staffId })
          : links.payment(line.sourceId)
      }
    />
  );
}

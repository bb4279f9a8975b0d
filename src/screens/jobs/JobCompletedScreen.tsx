import type { JobDetail } from '@installbay/domain/jobs/types';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FiguresCard,
  Plate,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SuccessScreen,
  UnitRow,
  UnitStatusPill,
  VehicleStatusPill,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { usePlatform } from '@/platform/environment';
import { dotted } from '@/utils/dotted';
import { choicesOf } from './form/jobValues';
import { usePrintJobSlip } from './record/usePrintJobSlip';

export function JobCompletedScreen({
  route,
  navigation,
}: ScreenProps<'JobCompleted'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  const { job } = route.params;
  const printSlip = usePrintJobSlip(job);
  const units = [job.device, job.sim].filter(unit => unit !== null);
  const { haptics } = usePlatform();
  useEffect(() => {
    haptics.play('completed');
  }, [haptics]);

  return (
    <SuccessScreen
      title={t('jobs.completed', { context: job.type })}
      message={dotted(
        job.number,
        job.completedAt && format.dayAndTime(job.completedAt),
      )}
      card={<Outcome job={job} />}
    >
      <RowGroup>
        <RecordRow
          icon={RECORD_ICONS.vehicle}
          title={<Plate plate={job.plate} />}
          subtitle={job.customerName}
          trailing={<VehicleStatusPill status={job.vehicleStatus} />}
          onPress={links.vehicle(job.vehicleId)}
        />
        {units.map(unit => (
          <UnitRow
            key={unit.id}
            unit={unit}
            trailing={<UnitStatusPill status={unit.status} />}
            onPress={links.unit(unit)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('jobs.printSlip')}
        icon={Printer}
        look="outline"
        onPress={printSlip}
      />
      {job.type === 'removal' && (
        <Button
          label={t('jobs.fitReplacement')}
          icon={RECORD_ICONS.install}
          look="outline"
          onPress={() => navigation.replace('NewJob', choicesOf(job))}
        />
      )}
    </SuccessScreen>
  );
}

function Outcome({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { commission, renewalExpiry, deviceOutcome, simOutcome } = job;
  return (
    <FiguresCard
      figures={[
        commission !== undefined && {
          label: t('jobs.commission'),
          value: format.money(commission),
          color: 'success',
        },
        job.type === 'install' &&
          renewalExpiry !== null && {
            label: t('jobs.renews'),
            value: format.day(renewalExpiry),
          },
        deviceOutcome !== null && {
          label: t('unitKind.device'),
          value: t(`partOutcome.${deviceOutcome}`),
        },
        simOutcome !== null && {
          label: t('unitKind.sim'),
          value: t(`partOutcome.${simOutcome}`),
        },
      ]}
    />
  );
}

import { firstDayOf } from '@installbay/domain/days';
import {
  whyNotRange,
  type DayRange,
  type Preset,
} from '@installbay/domain/reports/ranges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ConfirmSheet, DayField } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useWording } from '@/i18n/wording';

/** A preset, which follows the calendar, or dates that were picked. */
export type Period = Preset | DayRange;

interface Props {
  presets: Preset[];
  period: Period;
  /** The days that the period comes to today. */
  range: DayRange;
  onChange(period: Period): void;
}

export function PeriodChips({
  presets,
  period,
  range,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chips<Preset | 'custom'>
        options={[...presets, 'custom' as const].map(value => ({
          value,
          label: t(`reports.presets.${value}`),
        }))}
        value={typeof period === 'string' ? period : 'custom'}
        onChange={chip =>
          chip === 'custom' ? setIsPicking(true) : onChange(chip)
        }
      />
      {isPicking && (
        <RangeSheet
          range={range}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function RangeSheet({
  range,
  onChange,
  onClose,
}: Pick<Props, 'range' | 'onChange'> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { explain } = useWording();
  const { today } = useDates();
  const [from, setFrom] = useState(range.from ?? firstDayOf('month', today));
  const [to, setTo] = useState(range.to ?? today);
  const problem = whyNotRange({ from, to });

  function confirm(): void {
    if (!problem) {
      onClose();
      onChange({ from, to });
    }
  }

  return (
    <ConfirmSheet
      title={t('reports.chooseDates')}
      confirm={{ label: t('reports.showReport'), onPress: confirm }}
      onClose={onClose}
    >
      <DayField label={t('reports.firstDay')} value={from} onChange={setFrom} />
      <DayField
        label={t('reports.lastDay')}
        value={to}
        onChange={setTo}
        error={problem ? explain(problem) : undefined}
      />
    </ConfirmSheet>
  );
}

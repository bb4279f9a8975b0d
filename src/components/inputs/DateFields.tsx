import { dayOf, type Day, type Instant } from '@installbay/domain/days';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import type { FieldBinding } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { usePlatform } from '@/platform/environment';
import type { DatePickerProps } from '@/platform/types';
import { useStoreState } from '@/store/hooks';
import { ChoiceField } from './ChoiceField';
import type { LabelledProps } from './Labelled';

interface DayFieldProps extends LabelledProps, FieldBinding<Day> {
  /** Lets the day be cleared. No day is the empty string. */
  isOptional?: boolean;
}

export function DayField({
  value,
  onChange,
  isOptional,
  ...labelled
}: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const format = useFormat();
  const prefix = value === today ? `${t('common.today')}, ` : '';
  return (
    <ChoiceField
      {...labelled}
      icon={Calendar}
      text={value && prefix + format.day(value)}
      placeholder={t('common.chooseDate')}
      onClear={isOptional ? () => onChange('') : undefined}
      renderPicker={close => (
        // A day has no zone, so the picker works in UTC from end to end.
        <DatePicker
          title={labelled.label}
          mode="date"
          timeZone="UTC"
          value={new Date(`${value || today}T12:00:00Z`)}
          onCancel={close}
          onPick={picked => {
            close();
            onChange(dayOf(picked, 'UTC'));
          }}
        />
      )}
    />
  );
}

/** A day and a time on the company's clock. */
export function MomentField({
  value,
  onChange,
  ...labelled
}: LabelledProps & FieldBinding<Instant>): ReactElement {
  const { company } = useSession();
  const { nameMoment } = useDates();
  return (
    <ChoiceField
      {...labelled}
      icon={Calendar}
      text={nameMoment(value)}
      renderPicker={close => (
        <DatePicker
          title={labelled.label}
          mode="datetime"
          timeZone={company.timeZone}
          value={new Date(value)}
          onCancel={close}
          onPick={picked => {
            close();
            onChange(picked.toISOString());
          }}
        />
      )}
    />
  );
}

/** Nothing can be drawn over a system dialog, so it closes while the app is locked. */
function DatePicker(props: DatePickerProps): ReactElement | null {
  const platform = usePlatform();
  const isLocked = useStoreState(state => state.lock.isLocked);
  return isLocked ? null : <platform.DatePicker {...props} />;
}

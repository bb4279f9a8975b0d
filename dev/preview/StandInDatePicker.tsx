import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import type { DatePickerProps } from '@/platform/types';

dayjs.extend(timezone);

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function StandInDatePicker({
  title,
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { type, format } = INPUTS[mode];
  const [text, setText] = useState(dayjs(value).tz(timeZone).format(format));
  const pick = (): void =>
    text ? onPick(dayjs.tz(text, timeZone).toDate()) : onCancel();
  return (
    <ConfirmSheet
      title={title}
      confirm={{ label: t('common.done'), onPress: pick }}
      onClose={onCancel}
    >
      <input
        type={type}
        aria-label={title}
        value={text}
        onChange={event => setText(event.target.value)}
        style={input}
      />
    </ConfirmSheet>
  );
}

const input: CSSProperties = {
  padding: 12,
  border: '1px solid #8593a8',
  borderRadius: 12,
  font: '15px PlusJakartaSans-SemiBold',
};

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useWording } from '@/i18n/wording';
import { colors } from '@/theme';
import type { DatePickerProps } from '../types';

/** The iOS picker is a view with no buttons, so a sheet gives it Done and Cancel. */
export function IosDatePicker({
  title,
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useWording();
  const [chosen, setChosen] = useState(value);
  return (
    <ConfirmSheet
      title={title}
      confirm={{ label: t('common.done'), onPress: () => onPick(chosen) }}
      onClose={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display="inline"
        value={chosen}
        timeZoneName={timeZone}
        locale={locale}
        accentColor={colors.brand}
        onValueChange={(_event, picked) => setChosen(picked)}
        style={styles.picker}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

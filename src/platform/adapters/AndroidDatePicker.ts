import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types';

type Dialog = 'date' | 'time';

/** Android has a dialog for a day and one for a time, so a moment takes both in turn. */
export function AndroidDatePicker({
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps): null {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const readValue = useEffectEvent(() => value);

  useEffect(() => {
    let openDialog: Dialog;
    let isMounted = true;

    function onDismiss(): void {
      // The library also reports the dismissal that unmounting asks for.
      if (isMounted) {
        cancel();
      }
    }

    function ask(
      dialog: Dialog,
      from: Date,
      onAnswer: (answer: Date) => void,
    ): void {
      openDialog = dialog;
      DateTimePickerAndroid.open({
        mode: dialog,
        value: from,
        timeZoneName: timeZone,
        onValueChange: (_event, answer) => onAnswer(answer),
        onDismiss,
        onError: onDismiss,
      });
    }

    ask('date', readValue(), day =>
      mode === 'date' ? pick(day) : ask('time', day, moment => pick(moment)),
    );
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(openDialog);
    };
  }, [mode, timeZone]);

  return null;
}

// Android has no combined picker, so this shows a date dialog, then a time dialog.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../services/deviceServices';
import { clampDate } from './clampDate';

export function AndroidDateTimePicker({
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const cancelPicker = useEffectEvent(() => onCancel());

  // The time dialog ignores `minimumDate` and `maximumDate`.
  const confirmValue = useEffectEvent((value: Date) =>
    onConfirm(clampDate(value, minimumDate, maximumDate))
  );

  const openTimeDialog = useEffectEvent((date: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelPicker(),
    })
  );

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: clampDate(initialValue, minimumDate, maximumDate),
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: () => cancelPicker(),
    })
  );

  useEffect(() => {
    openDateDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

// The date and time picker stand-in: a modal dialog around the browser's input.

import type { DateTimePickerProps } from '@hereabouts/mobile/src/services/deviceServices';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

function formatInputValue(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

function openDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function DateTimePicker({
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(formatInputValue(initialValue));

  return (
    <dialog ref={openDialog} className="picker" onCancel={onCancel}>
      <form action={() => onConfirm(new Date(value))}>
        <label>
          {title}
          <input
            type="datetime-local"
            data-testid="date-time-input"
            required
            value={value}
            min={minimumDate && formatInputValue(minimumDate)}
            max={maximumDate && formatInputValue(maximumDate)}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>
  );
}

// A post's time window: duration presets, and pickers for its start and end.

import {
  MAX_POST_DURATION_MS,
  MAX_POST_LEAD_TIME_MS,
  MINUTE_MS,
} from '@hereabouts/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  formatDateTime,
  formatDuration,
  formatTimeRange,
} from '../../helpers/format/formatTime';
import {
  resolvePostTimes,
  type PostTimes,
} from '../../helpers/compose/postTimes';
import type { PostFormControl } from '../../hooks/compose/usePostForm';
import { useClock } from '../../hooks/useClock';
import { ChipGroup } from '../common/ChipGroup';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { FieldRow } from './FieldRow';
import { ValueButton } from './ValueButton';

interface TimesRowProps {
  control: PostFormControl;
  presetsMs?: number[];
}

export function TimesRow({ control, presetsMs }: TimesRowProps) {
  const { DateTimePicker } = useDeviceServices();
  const clock = useClock();
  const { field, fieldState } = useController({ control, name: 'times' });
  const [dialog, setDialog] = useState<'menu' | 'start' | 'end' | null>(null);
  const times = field.value;
  const { startsAt, endsAt } = resolvePostTimes(times, clock.now);
  const endText = formatDateTime(endsAt, clock);

  function updateTimes(changes: Partial<PostTimes>) {
    setDialog(null);
    field.onChange({ ...times, ...changes });
    // Only a touched field is validated before the first submit.
    field.onBlur();
  }

  const menuOptions: SheetOption[] = [
    {
      label: 'Change start',
      description: times.startsAt ? formatDateTime(startsAt, clock) : 'Now',
      icon: CalendarClock,
      onPress: () => setDialog('start'),
    },
    {
      label: 'Change end',
      description: endText,
      icon: Hourglass,
      onPress: () => setDialog('end'),
    },
  ];
  if (times.startsAt)
    menuOptions.push({
      label: 'Start now',
      icon: Clock,
      onPress: () => updateTimes({ startsAt: null }),
    });

  return (
    <FieldRow
      label="When"
      error={fieldState.error?.message}
      footer={
        presetsMs && (
          <ChipGroup
            label="Duration"
            options={presetsMs.map(durationMs => [
              durationMs,
              formatDuration(durationMs),
            ])}
            // A published post's duration is short by its request's latency.
            isSelected={durationMs =>
              times.endsAt === null &&
              Math.abs(times.durationMs - durationMs) < MINUTE_MS
            }
            onPress={durationMs => updateTimes({ durationMs, endsAt: null })}
          />
        )
      }
    >
      <ValueButton
        label="When"
        text={
          times.startsAt
            ? formatTimeRange(startsAt, endsAt, clock)
            : `Now to ${endText}`
        }
        onPress={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <OptionSheet
          title="When is it?"
          message="A post leaves the feed when it ends."
          options={menuOptions}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'start' && (
        <DateTimePicker
          title="Start"
          initialValue={startsAt}
          maximumDate={addMilliseconds(clock.now, MAX_POST_LEAD_TIME_MS)}
          onConfirm={date => updateTimes({ startsAt: date.toISOString() })}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'end' && (
        <DateTimePicker
          title="End"
          initialValue={endsAt}
          minimumDate={startsAt}
          maximumDate={addMilliseconds(startsAt, MAX_POST_DURATION_MS)}
          onConfirm={date => updateTimes({ endsAt: date.toISOString() })}
          onCancel={() => setDialog(null)}
        />
      )}
    </FieldRow>
  );
}

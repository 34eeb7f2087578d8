// A post's time window: duration presets, and pickers for its start and end.

import {
  MAX_POST_DURATION_MS,
  MAX_POST_LEAD_TIME_MS,
} from '@hereabouts/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { POST_KINDS } from '../../config/postKinds';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  formatDateTime,
  formatDuration,
  formatTimeRange,
} from '../../helpers/format/formatTime';
import {
  describeFeedPlacement,
  resolvePostTimes,
  type PostTimes,
} from '../../helpers/compose/postTimes';
import type { PostForm } from '../../hooks/compose/usePostForm';
import { useClock } from '../../hooks/useClock';
import { ChipGroup } from '../common/ChipGroup';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { FieldRow } from './FieldRow';
import { ValueButton } from './ValueButton';

export function TimesRow({ form }: { form: PostForm }) {
  const { DateTimePicker } = useDeviceServices();
  const clock = useClock();
  const [dialog, setDialog] = useState<'menu' | 'start' | 'end' | null>(null);
  const { category, times } = form.values;
  const kind = category && POST_KINDS[category];
  const { startsAt, endsAt } = resolvePostTimes(times, clock.now);
  const endText = formatDateTime(endsAt, clock);

  function updateTimes(changes: Partial<PostTimes>) {
    setDialog(null);
    form.setValues({ ...form.values, times: { ...times, ...changes } });
    form.touchFields('starts_at', 'ends_at');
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
      hint={
        startsAt > clock.now
          ? describeFeedPlacement(startsAt, clock.now)
          : kind?.durationHint
      }
      error={form.getError('starts_at') ?? form.getError('ends_at')}
      footer={
        kind && (
          <ChipGroup
            label="Duration"
            options={kind.durationPresetsMs.map(durationMs => [
              durationMs,
              formatDuration(durationMs),
            ])}
            isSelected={durationMs =>
              endsAt.getTime() - startsAt.getTime() === durationMs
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

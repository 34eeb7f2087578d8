// The Ask form: question text, lifetime and position picker.

import {
  QUESTION_LENGTH,
  QUESTION_LIFETIMES_HOURS,
  QUESTION_RADIUS_M,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { formatCount } from '../../helpers/format/formatText';
import { useAskForm, useQuestionPosition } from '../../hooks/pulse/useAskForm';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { IconPin } from '../map/IconPin';
import { PositionPicker } from '../map/PositionPicker';
import { ShadedCircle } from '../map/ShadedCircle';

interface AskFormProps {
  initialPosition: Position;
  onAsked: (question: PulseQuestion) => void;
}

const LIFETIME_OPTIONS = QUESTION_LIFETIMES_HOURS.map(hours => ({
  value: hours,
  label: formatCount(hours, 'hour'),
}));

export function AskForm({ initialPosition, onAsked }: AskFormProps) {
  const { center, isManual, placeName } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const {
    control,
    isSubmitting,
    lifetimeHours,
    setLifetimeHours,
    position,
    setPosition,
    earlierQuestion,
    openQuestion,
    submitForm,
  } = useAskForm(initialPosition, onAsked);
  const rangeCenter = useQuestionPosition(position);

  return (
    <FormLayout
      actions={
        <>
          {earlierQuestion && (
            <Notice
              icon={CircleCheck}
              tone="primary"
              message="An earlier version of this question went through."
              action={{
                label: 'View it',
                onPress: () => openQuestion(earlierQuestion),
              }}
            />
          )}
          <Button
            label={
              earlierQuestion ? 'Ask as a new question' : 'Ask people nearby'
            }
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="text"
        label="Your question"
        placeholder="Is the farmers market still on?"
        counterLimit={QUESTION_LENGTH.max}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.question}
      />
      <Section title="Keep it open for">
        <SegmentedControl
          options={LIFETIME_OPTIONS}
          selectedValue={lifetimeHours}
          onChange={setLifetimeHours}
        />
      </Section>
      <Section
        title="Who can answer"
        footnote={`People inside the ${formatRadius(QUESTION_RADIUS_M)} circle. Tap the map to move it. It sits a little off the pin, so your exact spot is never stored or shown.`}
      >
        <PositionPicker
          position={position}
          onChange={setPosition}
          visibleRadiusM={QUESTION_RADIUS_M * 1.3}
          pin={<IconPin icon={MessagesSquare} />}
          pinKey="question"
        >
          {rangeCenter && (
            <ShadedCircle
              center={rangeCenter}
              radiusM={QUESTION_RADIUS_M}
              tone="primary"
            />
          )}
        </PositionPicker>
        {isManual && center && center !== position && (
          <Button
            label={`Ask in ${placeName ?? 'the searched area'}`}
            icon={MapPin}
            variant="secondary"
            size="small"
            onPress={() => setPosition(center)}
          />
        )}
      </Section>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 96, textAlignVertical: 'top' },
});

// A row of buttons, of which the one with the current value is selected.

import { ControlRow } from './ControlRow';

export type Choices<Value> = [label: string, value: Value][];

interface ChoiceRowProps<Value> {
  label: string;
  choices: Choices<Value>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <ControlRow label={label}>
      {choices.map(([choiceLabel, choiceValue]) => (
        <button
          key={choiceLabel}
          aria-pressed={JSON.stringify(choiceValue) === JSON.stringify(value)}
          onClick={() => onChange(choiceValue)}
        >
          {choiceLabel}
        </button>
      ))}
    </ControlRow>
  );
}

// PostKindDefinition: a category's texts and fields for the form, card, detail
// and page.

import type { Category, DetailsByCategory } from '../../schemas/postKinds';
import type { IconName } from '../icons';

interface TextField {
  control: 'text';
  label: string;
  placeholder: string;
  /** Shown under the field. */
  hint?: string;
  /** The keyboard must neither capitalize nor correct the value. */
  isVerbatim?: boolean;
  /** Phone numbers and e-mail addresses in the value are links. */
  isContact?: boolean;
}

interface TimeField {
  control: 'time';
  label: string;
}

interface SwitchField {
  control: 'switch';
  label: string;
}

interface ChoiceField<Control, Value extends string> {
  control: Control;
  label: string;
  /** Labels by stored value. */
  options: Record<Value, string>;
  /** Default post titles by stored value. The form shows such a field first. */
  titles?: Record<Value, string>;
}

export type DetailField =
  | TextField
  | TimeField
  | SwitchField
  | ChoiceField<'choice', string>
  | ChoiceField<'multi_choice', string>;

type FieldFor<Value> = [Value] extends [boolean]
  ? SwitchField
  : [Value] extends [(infer Item extends string)[]]
    ? ChoiceField<'multi_choice', Item>
    : string extends Value
      ? TextField | TimeField
      : ChoiceField<'choice', Value & string>;

export interface KindTexts {
  label: string;
  /** What Confirm and Dispute mean for this kind. */
  votePrompt: string;
  /** Replaces "Still there" on the button that renews a confirmation. */
  renewalLabel?: string;
  /** Updates that one tap sends. */
  quickUpdates: string[];
}

export interface PostKindDefinition<Name extends Category> extends KindTexts {
  pluralLabel: string;
  iconName: IconName;
  titleHint: string;
  /** Advice at the top of the form. */
  formNotice?: string;
  durationPresetsMs: number[];
  /** Advice under the duration presets. */
  durationHint?: string;
  /** The texts that differ for some `details`. */
  getTextOverrides?: (details: DetailsByCategory[Name]) => Partial<KindTexts>;
  /** One entry per key of the kind's `details`, in display order. */
  fields: {
    [Key in keyof DetailsByCategory[Name]]-?: FieldFor<
      NonNullable<DetailsByCategory[Name][Key]>
    >;
  };
  /** The parts of the card's summary line. Empty parts are dropped. */
  listSummaryParts: (
    details: DetailsByCategory[Name]
  ) => (string | false | undefined)[];
}

import type {IconComponent} from '../atoms/Icon';

type SelectOption<Value> = {
  value: Value;
  label: string;
  /** Shown only in an option sheet. */
  description?: string;
  icon?: IconComponent;
};

/** Props shared by every single-choice control. Values are compared with `===`. */
export type SelectProps<Value> = {
  /** The accessible name of the group, and the title of its sheet. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

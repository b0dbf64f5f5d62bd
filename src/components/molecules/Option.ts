export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Shown under the label in an option sheet. */
  description?: string;
  /** Shows a lock in a segmented control, for an option that needs Pro. */
  isLocked?: boolean;
}

export interface SingleSelectProps<Value extends string> {
  /** The name of the whole group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

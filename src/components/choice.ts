export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<T> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

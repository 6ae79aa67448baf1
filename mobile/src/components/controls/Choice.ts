export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that picks one of several options. */
export interface Choice<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

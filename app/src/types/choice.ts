interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that picks one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

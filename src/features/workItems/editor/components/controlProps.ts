import type { EditorField, EditorForm } from '../model/form';

export interface ControlProps<Value> {
  form: EditorForm;
  field: EditorField;
  label: string;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

import { useTranslation } from 'react-i18next';
import type { Identity } from '../../../../shared/api';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { getInitialInput, isSameInput } from '../model/changes';
import type { FieldError } from '../model/fieldErrors';
import {
  getRichTextFormat,
  isRichTextInput,
  type EditorField,
  type EditorForm,
  type FieldInput,
} from '../model/form';
import { IdentityControl } from './IdentityControl';
import { PathControl } from './PathControl';
import { PicklistControl } from './PicklistControl';
import { RichTextControl } from './RichTextControl';
import { TextControl } from './TextControl';

interface FieldControlProps {
  form: EditorForm;
  field: EditorField;
  error?: FieldError;
  /** Receives undefined when the field has its initial value again. */
  onChange: (input: FieldInput | undefined) => void;
}

/** Selects the control for a field by its data type. */
export function FieldControl({ form, field, error: fieldError, onChange }: FieldControlProps) {
  const { t } = useTranslation('workItems');
  const label = useFieldLabel(field);
  const error = fieldError?.code ? t(`editor.errors.${fieldError.code}`) : fieldError?.message;
  const initialInput = getInitialInput(form, field);
  const input = form.inputs[field.referenceName] ?? initialInput;

  function handleChange(value: string | Identity) {
    onChange(isSameInput(value, initialInput) ? undefined : value);
  }

  const controlProps = { form, field, label, error, onChange: handleChange };

  if (field.dataType === 'html' || isRichTextInput(input)) {
    return (
      <RichTextControl
        project={form.project}
        label={label}
        content={typeof initialInput === 'string' ? initialInput : ''}
        format={getRichTextFormat(form, field)}
        value={isRichTextInput(input) ? input : undefined}
        error={error}
        onChange={onChange}
      />
    );
  }
  if (field.dataType === 'identity' || typeof input === 'object') {
    return <IdentityControl {...controlProps} value={input} />;
  }
  if (field.dataType === 'treePath') {
    return <PathControl {...controlProps} value={input} />;
  }
  if (field.dataType === 'boolean' || field.allowedValues.length > 0) {
    return <PicklistControl {...controlProps} value={input} />;
  }
  return <TextControl {...controlProps} value={input} />;
}

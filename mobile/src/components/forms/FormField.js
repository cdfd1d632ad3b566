import { useController } from 'react-hook-form';
import AccessCodeField from './AccessCodeField.js';
import PasswordField from './PasswordField.js';
import TextField from './TextField.js';

const FOCUSABLE_CONTROLS = [TextField, AccessCodeField, PasswordField];

/** Binds a control with `value`, `onChange` and `errorMessage` props to the field `name` of a useSchemaForm form. */
export default function FormField({ form, name, as: Control = TextField, ...controlProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  // With the ref, a failed submit focuses the first invalid text field, which scrolls it into view.
  const refProps = FOCUSABLE_CONTROLS.includes(Control) && { ref };
  return (
    <Control
      value={value}
      onChange={onChange}
      errorMessage={fieldState.error?.message}
      {...refProps}
      {...controlProps}
    />
  );
}

import { useController } from 'react-hook-form';
import AccessCodeField from './AccessCodeField.js';
import PasswordField from './PasswordField.js';
import TextField from './TextField.js';

const FOCUSABLE_CONTROLS = [TextField, AccessCodeField, PasswordField];

/**
 * Binds a control with `value`, `onChange` and `errorMessage` props to the field `name` of a useSchemaForm form. In a
 * text field with nextName, the keyboard's return key moves the focus to that field.
 */
export default function FormField({ form, name, nextName, as: Control = TextField, ...controlProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  // With the ref, a failed submit focuses the first invalid text field, which scrolls it into view.
  const refProps = FOCUSABLE_CONTROLS.includes(Control) && { ref };
  const returnKeyProps = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <Control
      value={value}
      onChange={onChange}
      errorMessage={fieldState.error?.message}
      {...refProps}
      {...returnKeyProps}
      {...controlProps}
    />
  );
}

import { useFormState } from 'react-hook-form';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** Submits a useSchemaForm form, and shows why the last submit failed. */
export default function SubmitButton({ form, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      <Button isBusy={isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}

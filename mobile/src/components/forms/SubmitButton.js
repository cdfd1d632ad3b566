import { useContext, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { FieldErrorContext } from '../../context/contexts.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** Submits a useSchemaForm form, and shows why the last submit failed. In a sheet, it scrolls to the first error. */
export default function SubmitButton({ form, ...buttonProps }) {
  const { errors, isSubmitting, submitCount } = useFormState({ control: form.control });
  const fieldErrors = useContext(FieldErrorContext);
  useEffect(() => {
    if (submitCount > 0) fieldErrors?.scrollToFirstError();
  }, [fieldErrors, submitCount]);

  return (
    <>
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      <Button isBusy={isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}

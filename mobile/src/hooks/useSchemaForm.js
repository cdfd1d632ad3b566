import { useRef } from 'react';
import { set as setNestedValue, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { describeIssue } from '../i18n/describeErrors.js';
import { useDescribeError } from './useDescribeError.js';

function resolveValues(schema, values) {
  const { success, output, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
  const errors = {};
  for (const issue of issues ?? [])
    setNestedValue(errors, v.getDotPath(issue), { type: issue.type, message: describeIssue(issue) });
  return { values: success ? output : {}, errors };
}

/**
 * A react-hook-form form validated by a valibot schema; a check across fields needs `v.forward` to name its field.
 * `submitForm` calls onSubmit with the schema's output. If that throws, the values stay and SubmitButton shows why.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const describeError = useDescribeError();
  const form = useForm({ defaultValues, resolver: (values) => resolveValues(schema, values) });
  const isSubmittingRef = useRef(false);

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submitForm };
}

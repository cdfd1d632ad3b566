import { useCallback } from 'react';
import { describeErrorCode } from '../i18n/describeErrors.js';
import { AppError } from '../store/errors.js';
import { useServices } from './useRuntime.js';

/** Returns a function from an error to the user's words. It reports an unexpected error to the crash reporter. */
export function useDescribeError() {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (error instanceof AppError) return describeErrorCode(error);
      crashReporter.reportError(error);
      return describeErrorCode({ errorCode: 'unexpected' });
    },
    [crashReporter],
  );
}

import { httpsCallable } from 'firebase/functions';
import { AppError } from './AppError.js';
import { applyTimeout, REQUEST_TIMEOUT_MS } from './applyTimeout.js';

// The SDK reports a failed connection as `internal`, the same code as a server exception.
const NETWORK_ERROR_CODES = ['internal', 'deadline-exceeded', 'unavailable', 'aborted'].map(
  (code) => `functions/${code}`,
);

export async function callFunction({ functions }, functionName, args = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  try {
    const { data } = await applyTimeout(
      httpsCallable(functions, functionName, { timeout: timeoutMs })(args),
      timeoutMs,
    );
    return data;
  } catch (error) {
    if (error.details?.errorCode)
      throw new AppError(error.details.errorCode, { params: error.details.params, cause: error });
    if (NETWORK_ERROR_CODES.includes(error.code)) throw new AppError('network', { cause: error });
    throw error;
  }
}

import { AppError } from './errors.js';

/** Awaits `request`. If it fails with an errorCode that is a key of newErrorCodes, throws that key's value instead. */
export async function replaceErrorCodes(request, newErrorCodes) {
  try {
    return await request;
  } catch (error) {
    const newErrorCode = newErrorCodes[error.errorCode];
    throw newErrorCode ? new AppError(newErrorCode, { cause: error }) : error;
  }
}

import * as v from 'valibot';

/** The purpose selects the wording of the mail and the form that its link opens. Any code proves the address. */
export const emailCodePurposeSchema = v.picklist(['signIn', 'resetPassword', 'verifyEmail']);

import { requireSuccess } from './apiClient.js';
import { anonymous, mailCapture } from './server.js';

export function requestSignInCode(email: string) {
  return anonymous.post('/api/auth/codes', { email });
}

/** Requests a code and reads it from the mail that the request sent. */
export async function receiveSignInCode(email: string) {
  await requireSuccess(requestSignInCode(email));
  const code = mailCapture.mails.at(-1)?.subject.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`No sign-in code was mailed to ${email}`);
  }
  return code;
}

export function submitSignInCode(email: string, code: string) {
  return anonymous.post('/api/auth/sessions', { email, code });
}

/** Resolves to `{ token, worker }`. */
export async function signInByEmail(email: string) {
  return requireSuccess(submitSignInCode(email, await receiveSignInCode(email)));
}

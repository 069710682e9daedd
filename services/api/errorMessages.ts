import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from '@/utils/text';

import { ApiError, hasErrorCode, isConnectionError, type ApiErrorCode } from './apiError';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const OUTAGE_MESSAGE = 'Fieldhop is having trouble right now. Try again in a moment.';

const MESSAGE_BY_CODE: Record<ApiErrorCode, string> = {
  network_error: 'No connection. Check your signal and try again.',
  timeout: 'That took too long. Check your signal and try again.',
  unexpected_response: OUTAGE_MESSAGE,
  internal_error: OUTAGE_MESSAGE,
  service_unavailable: OUTAGE_MESSAGE,
  validation_failed: 'Something you entered wasn’t accepted. Check it and try again.',
  unsupported_media_type: UNKNOWN_ERROR_MESSAGE,
  payload_too_large: 'That’s too large to send. Make it smaller and try again.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  account_suspended: 'This account is suspended. Contact your Fieldhop office to restore it.',
  not_found: 'We couldn’t find that. It may have been removed.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  profile_incomplete: 'Add your name and at least one skill in Profile first.',
  worker_busy: 'Finish or cancel your active job first.',
  payout_pending: 'You still have a pending payout. Try again once it’s paid.',
  job_unavailable: 'Job no longer available',
  offer_expired: 'This offer has expired.',
  invalid_transition: 'This job has changed, so that step no longer applies.',
  outside_arrival_radius: 'You’re more than 200 m from the site. Move closer or give a reason.',
  otp_incorrect: 'That code isn’t right. Ask the customer to read it again.',
  job_locked: 'This job is locked after 5 wrong codes. Support has been told.',
  extension_pending: 'You already have a request waiting for an answer.',
  extension_decided: 'That request has already been answered.',
  extension_limit_reached: 'This job can’t be extended any further.',
  chat_closed: 'This chat is closed. Contact support if you need to reach the customer.',
  ticket_closed: 'This ticket is closed. Open a new one if you still need help.',
};

function formatRetryDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / secondsInMinute);
  return minuteCount > minutesInHour
    ? formatCount(Math.ceil(minuteCount / minutesInHour), 'hour')
    : formatCount(minuteCount, 'minute');
}

/**
 * Returns the user-facing message for any failure.
 * `action` completes "Connection needed to …", for an action that is never queued.
 */
export function getErrorMessage(error: unknown, action?: string): string {
  if (!(error instanceof ApiError)) {
    return UNKNOWN_ERROR_MESSAGE;
  }
  const { code, problem } = error;
  if (action !== undefined && isConnectionError(error)) {
    return `Connection needed to ${action}`;
  }
  if (code === 'code_incorrect' && problem?.attemptsRemaining === 0) {
    return 'That code no longer works. Ask for a new one.';
  }
  if (problem?.retryAfterSeconds !== undefined) {
    return `Too many tries. Try again in ${formatRetryDelay(problem.retryAfterSeconds)}.`;
  }
  // A newer backend can send a code that this build does not know.
  return MESSAGE_BY_CODE[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Returns the user-facing message for a failed request for a sign-in code. */
export function getCodeRequestErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'service_unavailable')
    ? 'We can’t email your code right now. The problem is on our side, so try again in a few minutes.'
    : getErrorMessage(error, 'send a code');
}

import type { Config } from '../../config.js';
import { generateNumericCode, hashCode, isSameSecret } from '../../core/secrets.js';
import type { JobRow } from './jobs.model.js';

export const OTP_DIGIT_COUNT = 4;
export const MAX_OTP_ATTEMPTS = 5;
export const OTP_TYPES = ['start', 'end'] as const;

export type OtpType = (typeof OTP_TYPES)[number];

export function hashOtp(config: Config, jobId: string, otpType: OtpType, code: string): string {
  return hashCode(config.OTP_SECRET, `${jobId}:${otpType}`, code);
}

export function isCorrectOtp(config: Config, job: JobRow, otpType: OtpType, code: string): boolean {
  const storedHash = otpType === 'start' ? job.startOtpHash : job.endOtpHash;
  return isSameSecret(hashOtp(config, job.id, otpType, code), storedHash);
}

export function generateOtp(isInUse: (code: string) => boolean = () => false): string {
  let code: string;
  do {
    code = generateNumericCode(OTP_DIGIT_COUNT);
  } while (isInUse(code));
  return code;
}

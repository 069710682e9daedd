import type { MailCapture } from '../mailCapture.js';
import type { ApiClient } from './apiClient.js';

export interface Passcodes {
  start?: string | null;
  end?: string | null;
}

export interface ConsoleEnv {
  Bindings: {
    customer: ApiClient;
    backOffice: ApiClient;
    mailCapture: MailCapture;
    /** The API returns a passcode once and stores only its hash, so a restart loses these. */
    passcodesByJobId: Map<string, Passcodes>;
  };
}

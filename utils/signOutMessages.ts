import type { Worker } from '@/types/models';

import { formatCount } from './text';

interface SignOutContext {
  email: string;
  /** The status that the backend holds, without queued changes. */
  serverStatus: Worker['status'] | undefined;
  unsentCount: number;
  /** True when the backend cannot be told, so that only the phone signs out. */
  isLocalOnly: boolean;
}

/** Lists the consequences of signing out, one paragraph each. */
export function getSignOutMessage(context: SignOutContext): string {
  const { email, serverStatus, unsentCount, isLocalOnly } = context;
  const paragraphs = [
    isLocalOnly
      ? 'You’re still signed in. Try again in a moment, or sign out on this phone only.'
      : `You’re signed in as ${email}. You’ll need a new code to sign in again.`,
  ];
  if (unsentCount > 0) {
    paragraphs.push(
      `${formatCount(unsentCount, 'unsent change')} will be lost if you sign out now.`,
    );
  }
  if (serverStatus === 'busy') {
    paragraphs.push('Your active job stays yours. Sign in again to finish it.');
  }
  if (serverStatus === 'online') {
    paragraphs.push(
      isLocalOnly
        ? 'You’ll still show as online, and for up to 10 minutes you may be sent offers that you won’t see.'
        : 'You’ll go offline and stop getting offers.',
    );
  }
  return paragraphs.join('\n\n');
}

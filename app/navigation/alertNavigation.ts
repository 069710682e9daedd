import type { AlertPayload } from '@/types/alerts';

import { navigationRef } from './navigationRef';

const SCREEN_BY_ALERT_TYPE = {
  offer: 'Offer',
  chat_message: 'Chat',
  extension_decision: 'ExtendTime',
  paid_time_ending: 'ExtendTime',
  ticket_reply: 'Ticket',
  job_cancelled: 'Job',
  job_updated: 'Job',
  location_stale: 'Home',
} as const satisfies Record<AlertPayload['type'], string>;

export function openAlertTarget({ type, targetId }: AlertPayload): void {
  const screen = SCREEN_BY_ALERT_TYPE[type];
  // Returns to the screen if it is already in the stack.
  const options = { pop: true };
  switch (screen) {
    case 'Offer':
      return navigationRef.navigate(screen, { offerId: targetId }, options);
    case 'Ticket':
      return navigationRef.navigate(screen, { ticketId: targetId }, options);
    case 'Chat':
    case 'ExtendTime':
      return navigationRef.navigate(screen, { jobId: targetId }, options);
    case 'Job':
    case 'Home':
      return navigationRef.navigate('Tabs', { screen }, options);
  }
}

export function isAlertTargetVisible({ type, targetId }: AlertPayload): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route === undefined || route.name !== SCREEN_BY_ALERT_TYPE[type]) {
    return false;
  }
  // A tab has no parameters. Every other target has one, the id of its record.
  return Object.values(route.params ?? {}).every((recordId) => recordId === targetId);
}

import { z } from 'zod';

/** A relay and a lock screen both see this, so it holds no street, coordinates or passcode. */
export const pushPayloadSchema = z.object({
  /** `<type>:<record id>`. The app alerts once per id, however the event arrives. */
  id: z.string(),
  type: z.enum([
    'offer',
    'chat_message',
    'extension_decision',
    'job_cancelled',
    'job_updated',
    'ticket_reply',
  ]),
  title: z.string(),
  body: z.string(),
  /** The record that a tap opens: an offer id, a ticket id, otherwise a job id. */
  targetId: z.string(),
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;

export interface PushSender {
  /** A push that has an `expiresAt` must not be delivered after it. */
  send(workerId: string, payload: PushPayload, expiresAt?: Date): Promise<void>;
}

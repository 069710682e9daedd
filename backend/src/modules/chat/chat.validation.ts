import { z } from '@hono/zod-openapi';

import { createTextSchema, idSchema } from '../../core/validation.js';
import { messageAuthor } from './chat.model.js';

const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = z
  .object({
    id: z.uuid(),
    jobId: z.uuid(),
    clientId: z.uuid(),
    author: z.enum(messageAuthor.enumValues),
    body: z.string(),
    createdAt: z.date(),
  })
  .openapi('Message');

export const messageInputSchema = z.object({
  clientId: idSchema,
  body: createTextSchema(1, MAX_MESSAGE_LENGTH),
});

export const chatSendSchema = messageInputSchema.extend({ jobId: idSchema });

export type Message = z.infer<typeof messageSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;

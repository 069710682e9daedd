import { z } from '@hono/zod-openapi';

import { createPageSchema, pageQuerySchema } from '../../core/pagination.js';
import { createTextSchema, idSchema } from '../../core/validation.js';
import { ticketAuthor, ticketCategory, ticketState } from './tickets.model.js';

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MIN_DESCRIPTION_LENGTH = 10;
const MAX_DESCRIPTION_LENGTH = 2000;

const categorySchema = z.enum(ticketCategory.enumValues);
const stateSchema = z.enum(ticketState.enumValues);

const ticketFields = {
  id: z.uuid(),
  workerId: z.uuid(),
  jobId: z.uuid().nullable(),
  category: categorySchema,
  description: z.string(),
  photoUrls: z.array(z.string()),
  state: stateSchema,
  createdAt: z.date(),
};

export const ticketSchema = z.object(ticketFields).openapi('Ticket');

export const ticketMessageSchema = z
  .object({
    id: z.uuid(),
    ticketId: z.uuid(),
    clientId: z.uuid(),
    author: z.enum(ticketAuthor.enumValues),
    body: z.string(),
    createdAt: z.date(),
  })
  .openapi('TicketMessage');

export const ticketDetailSchema = z
  .object({ ...ticketFields, messages: z.array(ticketMessageSchema) })
  .openapi('TicketDetail');

export const ticketPageSchema = createPageSchema(ticketSchema).extend({
  totalCount: z.int(),
  activeCount: z.int(),
});

const photoFileSchema = z.file().openapi({ type: 'string', format: 'binary' });

export const ticketFormSchema = z.object({
  clientId: idSchema,
  category: categorySchema,
  // Multipart encoding turns each line break into CRLF, which would count as two characters.
  description: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH))
    .openapi({ minLength: MIN_DESCRIPTION_LENGTH, maxLength: MAX_DESCRIPTION_LENGTH }),
  jobId: idSchema.optional(),
  photos: z
    .preprocess(
      // A field that occurs once arrives as a single value.
      (value) => [value].flat(),
      z.array(photoFileSchema).max(MAX_PHOTO_COUNT, `Must hold at most ${MAX_PHOTO_COUNT} photos`),
    )
    .optional(),
});

export const ticketListQuerySchema = pageQuerySchema.extend({ state: stateSchema.optional() });
export const ticketUpdateSchema = z.object({ state: stateSchema });

export type Ticket = z.infer<typeof ticketSchema>;
export type TicketMessage = z.infer<typeof ticketMessageSchema>;
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
export type TicketPage = z.infer<typeof ticketPageSchema>;
export type TicketForm = z.infer<typeof ticketFormSchema>;
export type TicketListQuery = z.infer<typeof ticketListQuerySchema>;

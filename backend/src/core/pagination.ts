import { z } from '@hono/zod-openapi';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { idSchema, timestampInputSchema } from './validation.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const cursorPartsSchema = z.tuple([timestampInputSchema, idSchema]);

const cursorSchema = z
  .string()
  .max(200)
  .transform((cursor, context) => {
    const parts = cursorPartsSchema.safeParse(
      Buffer.from(cursor, 'base64url').toString().split(' '),
    );
    if (!parts.success) {
      context.addIssue('Must be the nextCursor of an earlier page');
      return z.NEVER;
    }
    const [timestamp, id] = parts.data;
    return { timestamp, id };
  });

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageClauses {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Keyset pagination, newest first. The limit includes one extra row that detects a next page. */
export function getPageClauses(
  timestampColumn: PgColumn,
  idColumn: PgColumn,
  { cursor, limit }: PageQuery,
): PageClauses {
  return {
    where: cursor && sql`(${timestampColumn}, ${idColumn}) < (${cursor.timestamp}, ${cursor.id})`,
    orderBy: [desc(timestampColumn), desc(idColumn)],
    limit: limit + 1,
  };
}

/** Builds the reply from the rows of a query that used `getPageClauses`. */
export function createPage<Item extends { id: string }>(
  fetchedItems: Item[],
  { limit }: PageQuery,
  getTimestamp: (item: Item) => Date,
): Page<Item> {
  const items = fetchedItems.slice(0, limit);
  const lastItem = items.at(-1);
  if (lastItem === undefined || fetchedItems.length <= limit) {
    return { items, nextCursor: null };
  }
  const cursor = `${getTimestamp(lastItem).toISOString()} ${lastItem.id}`;
  return { items, nextCursor: Buffer.from(cursor).toString('base64url') };
}

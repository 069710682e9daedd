import { eq } from 'drizzle-orm';

import { getOnlyRow, type Executor } from '../../core/database.js';
import { createNotFoundError } from '../../core/errors.js';
import { createPage, getPageClauses, type Page, type PageQuery } from '../../core/pagination.js';
import type { Runtime } from '../../core/runtime.js';
import { serviceCategories, type CategoryRow } from './categories.model.js';
import type { Category, CategoryUpdate, NewCategory } from './categories.validation.js';

function serializeCategory(category: CategoryRow): Category {
  const { id, name, icon, baseFee, hourlyRate, minMinutes, taxRatePct } = category;
  return { id, name, icon, baseFee, hourlyRate, minMinutes, taxRatePct };
}

export async function findCategory(
  executor: Executor,
  categoryId: string,
): Promise<Category | undefined> {
  const [category] = await executor
    .select()
    .from(serviceCategories)
    .where(eq(serviceCategories.id, categoryId));
  return category && serializeCategory(category);
}

export async function listCategories(
  { database }: Runtime,
  pageQuery: PageQuery,
): Promise<Page<Category>> {
  const clauses = getPageClauses(serviceCategories.createdAt, serviceCategories.id, pageQuery);
  const rows = await database
    .select()
    .from(serviceCategories)
    .where(clauses.where)
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
  const { items, nextCursor } = createPage(rows, pageQuery, (row) => row.createdAt);
  return { items: items.map(serializeCategory), nextCursor };
}

export async function createCategory(
  { database }: Runtime,
  newCategory: NewCategory,
): Promise<Category> {
  const rows = await database.insert(serviceCategories).values(newCategory).returning();
  return serializeCategory(getOnlyRow(rows));
}

export async function updateCategory(
  { database }: Runtime,
  categoryId: string,
  update: CategoryUpdate,
): Promise<Category> {
  if (Object.keys(update).length > 0) {
    await database
      .update(serviceCategories)
      .set(update)
      .where(eq(serviceCategories.id, categoryId));
  }
  const category = await findCategory(database, categoryId);
  if (category === undefined) {
    throw createNotFoundError('Category', categoryId);
  }
  return category;
}

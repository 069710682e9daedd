import type { Backend } from './backend';

/**
 * Removes what the next test on this database could see: dispatch offers an unassigned job to any
 * new worker with its skill, and profile setup lists every category.
 */
export async function removeSharedData(backend: Backend, seededCategoryIds: string[]) {
  await backend.queryRows("update jobs set state = 'expired' where state in ('open', 'offered')");
  // An invoiced job cannot be deleted, so its foreign key moves to a category that stays.
  await backend.queryRows('update jobs set category_id = $1 where category_id <> all($2)', [
    seededCategoryIds[0],
    seededCategoryIds,
  ]);
  await backend.queryRows('delete from service_categories where id <> all($1)', [
    seededCategoryIds,
  ]);
  await backend.queryRows('delete from rate_limits');
}

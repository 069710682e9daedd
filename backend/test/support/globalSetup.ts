import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/core/migrations.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseName = `fieldhop_test_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`create database ${templateDatabaseName} template template0 encoding 'UTF8'`);
  await migrateDatabase(getDatabaseUrl(templateDatabaseName));
  project.provide('templateDatabaseName', templateDatabaseName);
  return () => dropDatabase(templateDatabaseName);
}

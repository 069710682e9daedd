import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/**/*.model.ts',
  out: './migrations',
  casing: 'snake_case',
});

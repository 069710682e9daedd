import { writeFile } from 'node:fs/promises';

import { createApp } from '../src/app.js';
import { SECURITY_SCHEME_NAMES } from '../src/core/audiences.js';

const app = createApp();
for (const schemeName of SECURITY_SCHEME_NAMES) {
  app.openAPIRegistry.registerComponent('securitySchemes', schemeName, {
    type: 'http',
    scheme: 'bearer',
  });
}
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Fieldhop API', version: '1.0.0' },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);

import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every route in the OpenAPI document. `schemeName` is undefined for a public one. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([methodName, { security }]) => {
    const method = methodName.toUpperCase();
    const [schemeName] = security.flatMap(Object.keys);
    return { name: `${method} ${path}`, method, path, schemeName };
  }),
);

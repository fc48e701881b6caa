interface OpenApiDocument {
  paths: Record<string, unknown>;
  components: { schemas: Record<string, unknown> };
}

/**
 * The generator emits a type only for a schema that a path references. This adds a path that
 * references the remaining schemas, which are the socket payloads.
 */
export function referenceSocketPayloads(documentJson: string): string {
  const document = JSON.parse(documentJson) as OpenApiDocument;
  const oneOf = Object.keys(document.components.schemas)
    .map((name) => ({ $ref: `#/components/schemas/${name}` }))
    .filter(({ $ref }) => !documentJson.includes(`"${$ref}"`));
  const content = { 'application/json': { schema: { oneOf } } };
  document.paths['/socket.io/'] = {
    get: { operationId: 'socketPayloads', responses: { 200: { description: 'OK', content } } },
  };
  return JSON.stringify(document);
}

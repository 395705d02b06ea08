import fs from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

export const openApiDocument = parse(
  fs.readFileSync(path.join(__dirname, '../../server/api/openapi.yaml'), 'utf8'),
);

const validator = addFormats(new Ajv({ strict: false }));
validator.addSchema({ components: openApiDocument.components }, 'api');

/**
 * Finds the documented operation for a request.
 *
 * @returns {{ route: string, operation: object, pathParams: Record<string, string> }} `route` is like `GET /pois/{id}`
 */
export function findOperation(method, pathname) {
  for (const [template, pathItem] of Object.entries(openApiDocument.paths)) {
    const match = pathname.match(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const operation = pathItem[method.toLowerCase()];
    if (!match || !operation) continue;
    const entries = Object.entries(match.groups ?? {});
    const pathParams = Object.fromEntries(
      entries.map(([name, value]) => [name, decodeURIComponent(value)]),
    );
    return { route: `${method} ${template}`, operation, pathParams };
  }
  throw new Error(`${method} ${pathname} is not in the OpenAPI document`);
}

export function requiresToken(operation) {
  return operation.security?.every((requirement) => 'bearerAuth' in requirement) ?? false;
}

export function assertValidRequestBody(operation, body) {
  assertMatchesSchema(operation.requestBody, body, `${operation.operationId} request`);
}

export function assertValidResponse(operation, { status, body }) {
  const documented =
    status >= 400
      ? openApiDocument.components.responses.ErrorResponse
      : operation.responses[status];
  if (!documented) throw new Error(`${operation.operationId} does not document status ${status}`);
  assertMatchesSchema(documented, body, `${operation.operationId} response`);
}

function assertMatchesSchema(definition, body, description) {
  const reference = definition?.content?.['application/json']?.schema.$ref;
  if (reference && !validator.validate(`api${reference}`, body)) {
    throw new Error(`${description} violates the OpenAPI document: ${validator.errorsText()}`);
  }
}

/** Checks the mock's traffic against PayPal's OpenAPI files, when PAYPAL_OPENAPI_DIRECTORY names their directory. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';

const FILE_NAMES = [
  'checkout_orders_v2.json',
  'payments_payment_v2.json',
  'vault_payment_tokens_v3.json',
  'notifications_webhooks_v1.json',
];

function loadDocument(directory, fileName) {
  const document = JSON.parse(readFileSync(join(directory, fileName)));
  const ajv = new Ajv({ strict: false, logger: false, unicodeRegExp: false, formats: { uri: URL.canParse } });
  return { ...document, ajv: ajv.addSchema({ components: document.components }, 'document') };
}

const { PAYPAL_OPENAPI_DIRECTORY } = process.env;
const documents = PAYPAL_OPENAPI_DIRECTORY
  ? FILE_NAMES.map((fileName) => loadDocument(PAYPAL_OPENAPI_DIRECTORY, fileName))
  : [];

function resolveReference(document, node) {
  if (!node?.$ref) return node;
  const [, , section, name] = node.$ref.split('/');
  return resolveReference(document, document.components[section][name]);
}

function flattenSchema(document, node) {
  const schema = resolveReference(document, node);
  const parts = schema?.allOf ?? schema?.oneOf ?? schema?.anyOf ?? [];
  return schema ? [schema, ...parts.flatMap((part) => flattenSchema(document, part))] : [];
}

/** PayPal's schemas allow additional properties, so validation alone would accept a misspelt field. */
function listUnknownFields(document, nodes, value, path) {
  const schemas = nodes.flatMap((node) => flattenSchema(document, node));
  if (typeof value !== 'object' || !schemas.some((schema) => schema.properties ?? schema.items)) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const childNodes = schemas.map((schema) => schema.items ?? schema.properties?.[key]).filter(Boolean);
    if (childNodes.length === 0) return [`${path}/${key} is not a known field`];
    return listUnknownFields(document, childNodes, child, `${path}/${key}`);
  });
}

function listValueViolations(document, schema, value, name) {
  const validate = schema.$ref
    ? document.ajv.getSchema(`document${schema.$ref}`)
    : document.ajv.compile(schema);
  const errors = validate(value) ? [] : [document.ajv.errorsText(validate.errors, { dataVar: name })];
  return [...errors, ...listUnknownFields(document, [schema], value, name)];
}

function listBodyViolations(document, definition, body, name) {
  if (body === undefined) return [];
  const schema = resolveReference(document, definition)?.content?.['application/json'].schema;
  if (!schema) return [`${name} has no documented body`];
  return listValueViolations(document, schema, JSON.parse(JSON.stringify(body)), name);
}

function listParameterViolations(document, parameters, { params, headers }) {
  return parameters
    .map((parameter) => resolveReference(document, parameter))
    .flatMap(({ name, schema }) => {
      const value = params[name] ?? headers[name.toLowerCase()];
      return value === undefined ? [] : listValueViolations(document, schema, value, name);
    });
}

export function listSchemaViolations(request, [status, responseBody]) {
  // The files describe neither the payer's pages, nor the OAuth route and its 401 response.
  if (documents.length === 0 || !/^\/v\d\/(?!oauth2)/.test(request.routePath) || status === 401) return [];
  const path = request.routePath.replace(/:(\w+)/g, '{$1}');
  const document = documents.find(({ paths }) => paths[path]);
  const { parameters = [], requestBody, responses } = document.paths[path][request.method.toLowerCase()];
  return [
    ...listParameterViolations(document, parameters, request),
    ...listBodyViolations(document, requestBody, request.body, 'request'),
    ...listBodyViolations(
      document,
      responses[status] ?? responses.default,
      responseBody,
      `response ${status}`,
    ),
  ].map((violation) => `${request.method} ${path}: ${violation}`);
}

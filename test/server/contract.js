import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
const validatorsBySchema = new Map();

const stripParameterNames = (path) => path.replace(/\{\w+\}|:\w+/g, '*');

const operationsByPath = new Map(
  Object.entries(openApi.paths).map(([path, item]) => [stripParameterNames(path), item]),
);

function getJsonSchema(content) {
  const name = content?.$ref?.split('/').at(-1);
  const resolved = name ? openApi.components.responses[name] : content;
  return resolved?.content?.['application/json']?.schema;
}

function findSchemaErrors(schema, value) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components: openApi.components }));
  }
  const validate = validatorsBySchema.get(schema);
  if (validate(value)) return [];
  return validate.errors.map(
    ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

/** Returns the ways in which an answered request departs from server/openapi.json. */
export function findContractViolations({ method, route, requestBody, status, responseBody }) {
  const operation = operationsByPath.get(stripParameterNames(route))?.[method.toLowerCase()];
  if (!operation) return ['the operation is not described'];

  const isSuccess = status < 400;
  const response = operation.responses[status] ?? (isSuccess ? null : operation.responses.default);
  if (!response) return [`status ${status} is not described`];

  const requestSchema = isSuccess && getJsonSchema(operation.requestBody);
  const responseSchema = getJsonSchema(response);
  return [
    ...(requestSchema ? findSchemaErrors(requestSchema, requestBody) : []).map(
      (error) => `request${error}`,
    ),
    ...(responseSchema ? findSchemaErrors(responseSchema, responseBody) : []).map(
      (error) => `response${error}`,
    ),
  ];
}

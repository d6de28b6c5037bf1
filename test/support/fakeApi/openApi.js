import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
const validatorsBySchema = new Map();

function checkValue(name, schema, value) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components: openApi.components }));
  }
  const validate = validatorsBySchema.get(schema);
  if (!validate(value)) throw new Error(ajv.errorsText(validate.errors, { dataVar: name }));
}

function checkContent(name, declaration, value) {
  const schema = declaration?.content?.['application/json'].schema;
  if (schema) checkValue(name, schema, value);
  else if (value !== undefined) throw new Error(`${name} is not declared.`);
}

function getOperation(route) {
  const [method, template] = route.split(' ');
  return openApi.paths[template][method.toLowerCase()];
}

/** Returns `{route, path}`: a name such as `DELETE /reports/{id}`, and the path's parameters. */
export function matchRoute(method, url) {
  for (const [template, operations] of Object.entries(openApi.paths)) {
    const match = url.match(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    if (match && operations[method]) {
      const entries = Object.entries(match.groups ?? {});
      return {
        route: `${method.toUpperCase()} ${template}`,
        path: Object.fromEntries(entries.map(([name, text]) => [name, decodeURIComponent(text)])),
      };
    }
  }
  throw new Error(`openapi.json declares no route for ${method} ${url}.`);
}

/** Throws unless the request's parameters and body match server/openapi.json. */
export function checkRequest(request) {
  const { parameters = [], requestBody } = getOperation(request.route);
  for (const { name, in: source, schema } of parameters) {
    checkValue(`${request.route} ${name}`, schema, request[source][name]);
  }
  checkContent(`${request.route} request body`, requestBody, request.body);
}

/** Throws unless the response's status and body match server/openapi.json. */
export function checkResponse(route, { status, body }) {
  const declaration = getOperation(route).responses[status];
  if (!declaration) throw new Error(`${route} declares no status ${status}.`);
  checkContent(`${route} response body`, declaration, body);
}

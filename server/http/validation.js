import { z } from 'zod';

import { createNotFoundError, parseInput } from '../errors.js';

function compileValidator({ schema, httpPart }) {
  return (input) => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      // A malformed id in the path names no record.
      return { error: httpPart === 'params' ? createNotFoundError() : error };
    }
  };
}

/** Parsing strips every property that the reply schema does not list. */
function compileSerializer({ schema }) {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
}

/** Makes `app` validate requests and serialize replies with the zod schemas of its routes. */
export function addSchemaValidation(app) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);

  // HTTP clients label a POST without a body as JSON or as a form, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    ['application/json', 'application/x-www-form-urlencoded'],
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

export function registerBodyParsing(app: FastifyInstance): void {
  // A missing body is an empty object, so that a route with only optional fields needs none.
  app.addHook('preValidation', (request, _, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
  // Many clients send a JSON content type on every request, also without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
  // axios sends a form content type with a POST that has no body.
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => {
    if (body === '') done(null, {});
    else
      done(
        new ApiError('invalid_input', 'Content-Type must be application/json'),
      );
  });
}

import { ERROR_STATUS_BY_CODE, type ErrorResponse } from '@noonplate/contracts';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { isConnectionError } from '../database/connection';
import { ApiError, DatabaseUnavailableError, RateLimitError } from '../errors';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return new DatabaseUnavailableError();
  if (error.statusCode === 413)
    return new ApiError('payload_too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', 'the request failed unexpectedly');
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields } = toApiError(error);
  if (code === 'internal_error' || isConnectionError(error))
    request.log.error({ err: error }, 'request failed');
  if (error instanceof RateLimitError)
    void reply.header('Retry-After', error.retryAfterSeconds);
  void reply
    .status(ERROR_STATUS_BY_CODE[code])
    .send({ code, message, fields } satisfies ErrorResponse);
}

export function registerErrorHandling(app: FastifyInstance): void {
  app.setNotFoundHandler(request => {
    throw new ApiError(
      'not_found',
      `no route matches this ${request.method} request`,
    );
  });
  app.setErrorHandler(sendErrorResponse);
}

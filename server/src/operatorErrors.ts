import { ApiError } from './errors';

/** A problem that the operator can fix. The message is one line and holds no secret. */
export class OperatorError extends Error {}

/** Identifies an error without its message, which can quote a secret. */
export function getErrorCode(error: unknown): string {
  const { code, name } = Object(error) as { code?: string; name?: string };
  return code ?? name ?? 'unknown error';
}

/** Rethrows any other error, which is a defect and needs its stack trace. */
export function exitOnOperatorError(error: unknown): void {
  if (!(error instanceof OperatorError || error instanceof ApiError))
    throw error;
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
}

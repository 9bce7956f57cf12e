import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import type { ErrorResponse } from '@noonplate/contracts';

export function RequestError({ error }: { error: Error }): ReactElement {
  const message = isAxiosError<Partial<ErrorResponse>>(error)
    ? (error.response?.data.message ?? "The dev server isn't answering.")
    : error.message;
  return (
    <p role="alert" className="error">
      {message}
    </p>
  );
}

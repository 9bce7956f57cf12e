import type { ReactNode } from 'react';
import { AppText } from '@/components/base/AppText';

export function FieldError({ message }: { message?: string }): ReactNode {
  return (
    !!message && (
      <AppText role="alert" aria-live="polite" variant="caption" color="error">
        {message}
      </AppText>
    )
  );
}

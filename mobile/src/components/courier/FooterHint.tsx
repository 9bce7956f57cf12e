import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';

export function FooterHint({ text }: { text: string }): ReactElement {
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={2}>
      {text}
    </AppText>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { RequestError } from './RequestError';

interface PanelSectionProps {
  /** Makes the section focusable by script. */
  id?: string;
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function PanelSection({
  id,
  title,
  error,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section id={id} tabIndex={id ? -1 : undefined} aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <RequestError error={error} />}
    </section>
  );
}

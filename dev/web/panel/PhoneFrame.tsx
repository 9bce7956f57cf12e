import { useQuery } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { formatNewYorkTime } from '../../client/newYorkTime';
import styles from './PhoneFrame.module.css';
import { clockQuery } from './queries';

export function PhoneFrame({
  ref,
}: {
  ref: Ref<HTMLIFrameElement>;
}): ReactElement {
  const { data: now } = useQuery(clockQuery);
  return (
    <main className={styles.phone}>
      <iframe ref={ref} title="Noonplate app" src="/" />
      <div className={styles.statusBar} aria-hidden>
        <span>{now && formatNewYorkTime(now, 'h:mm')}</span>
        <span className={styles.cutout} />
        <span className={styles.battery} />
      </div>
      <div className={styles.homeIndicator} />
    </main>
  );
}

import type { ReactElement } from 'react';
import type { CameraCaptureProps } from '@/platform/types';
import styles from './FakeCaptureView.module.css';

const SAMPLE_PHOTO_URL = new URL(
  '../../seed/pictures/proof-photo.jpg',
  import.meta.url,
).href;

export function FakeCaptureView({
  onCapture,
  onCancel,
  onError,
}: CameraCaptureProps): ReactElement {
  return (
    <div className={styles.camera}>
      <img
        className={styles.viewfinder}
        src={SAMPLE_PHOTO_URL}
        alt="Viewfinder"
        onError={() => onError(new Error(`Failed to load ${SAMPLE_PHOTO_URL}`))}
      />
      <div className={styles.controls}>
        <button type="button" className={styles.cancel} onClick={onCancel}>
          Cancel
        </button>
        <button
          type="button"
          className={styles.shutter}
          aria-label="Capture photo"
          onClick={() => onCapture(SAMPLE_PHOTO_URL)}
        />
      </div>
    </div>
  );
}

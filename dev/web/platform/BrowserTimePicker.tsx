import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import type { TimePickerProps } from '@/platform/types';
import styles from './BrowserTimePicker.module.css';

function TimeForm({
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [time, setTime] = useState(value);
  return (
    <form
      className={styles.sheet}
      onSubmit={event => {
        event.preventDefault();
        onConfirm(time);
      }}>
      <label>
        {title}
        <input
          type="time"
          required
          value={time}
          onChange={event => setTime(event.target.value)}
        />
      </label>
      <button type="button" onClick={onCancel}>
        Cancel
      </button>
      <button type="submit">Confirm</button>
    </form>
  );
}

export function BrowserTimePicker(props: TimePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <div className={styles.backdrop} onClick={props.onCancel} />
      <TimeForm {...props} />
    </Modal>
  );
}

import { showToast } from '@/store/toasts';

export function showSkipToast(dayName: string, onUndo: () => void): void {
  showToast({
    message: `Skipped ${dayName}. You won't be charged.`,
    action: { label: 'Undo', onPress: onUndo },
  });
}

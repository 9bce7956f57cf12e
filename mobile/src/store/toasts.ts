import { atom } from 'jotai';
import type { LabeledAction } from '@/types/actions';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { appStore } from './appStore';

interface Toast {
  message: string;
  title?: string;
  tone?: 'info' | 'success' | 'error';
  action?: LabeledAction;
}

export const toastAtom = atom<Toast | null>(null);
/** A sheet covers the root view, so it hosts the toast while it is open. */
export const openSheetCountAtom = atom(0);

/** A toast stays above the focused screen's footer and tab bar. */
export const footerHeightAtom = atom(0);
export const isTabBarVisibleAtom = atom(false);

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  appStore.set(toastAtom, toast);
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorMessage(error) });
}

/** Offers Retry after a timeout. `retry` must be idempotent: the first request may have succeeded. */
export function showRetryableErrorToast(
  error: unknown,
  retry: () => void,
): void {
  showToast({
    tone: 'error',
    message: getErrorMessage(error),
    action: hasErrorCode(error, 'timeout')
      ? { label: 'Retry', onPress: retry }
      : undefined,
  });
}

export function dismissToast(): void {
  appStore.set(toastAtom, null);
}

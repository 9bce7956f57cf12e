import { Linking } from 'react-native';
import { showToast } from '@/store/toasts';

export function openExternalUrl(url: string, errorMessage: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: errorMessage }),
  );
}

export function openWebPage(url: string): void {
  openExternalUrl(url, "We couldn't open your browser.");
}

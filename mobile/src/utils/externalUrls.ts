import { Linking } from 'react-native';
import { showToast } from '@/store/toasts';

export function openExternalUrl(url: string, errorMessage: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: errorMessage }),
  );
}

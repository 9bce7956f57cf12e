import { openExternalUrl } from './externalUrls';
import { formatPhone } from './phone';

export function startPhoneCall(phone: string): void {
  openExternalUrl(
    `tel:${phone}`,
    `We couldn't start the call. Dial ${formatPhone(phone)} on any phone.`,
  );
}

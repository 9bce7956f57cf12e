import type { PaymentGateway } from '../../mobile/src/platform/types';
import { createDevApi } from './devApi';

export function createFakePaymentGateway(apiUrl: string): PaymentGateway {
  return { tokenize: createDevApi(apiUrl).tokenizeCard };
}

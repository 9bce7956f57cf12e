export interface Clock {
  now: () => Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
  close: () => void;
}

export interface PhotoStore {
  write: (name: string, content: Buffer) => Promise<void>;
  /** Resolves to null when `name` does not exist. */
  read: (name: string) => Promise<Buffer | null>;
  remove: (name: string) => Promise<void>;
}

export interface GatewayCard {
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
  /** Equal for all tokens of one card number. */
  fingerprint: string;
}

export interface GatewayCharge {
  id: string;
  amountCents: number;
}

export type ChargeResult =
  { status: 'succeeded'; chargeId: string } | { status: 'declined' };

/** A rejected promise means that the result is unknown. A repeated idempotency key must return the first result. */
export interface PaymentGateway {
  /** Resolves to null for an unknown token. */
  getCard: (providerToken: string) => Promise<GatewayCard | null>;
  charge: (
    providerToken: string,
    amountCents: number,
    idempotencyKey: string,
  ) => Promise<ChargeResult>;
  /** Resolves to the successful charge with this key, or null. */
  findCharge: (idempotencyKey: string) => Promise<GatewayCharge | null>;
  refund: (
    chargeId: string,
    amountCents: number,
    idempotencyKey: string,
  ) => Promise<{ status: 'succeeded' | 'rejected' }>;
}

export interface PushContent {
  title: string;
  text: string;
  /** The tokens that the user's signed-in devices registered. May be empty. */
  deviceTokens: string[];
}

export interface Push {
  send: (
    userId: string,
    kind: string,
    orderId: string | null,
    content: PushContent,
  ) => Promise<void>;
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  kind: string;
  userId: string | null;
}

export interface SmsSender {
  send: (sms: Sms) => Promise<void>;
}

/** Services for which the project ships no implementation. Each is null unless the operator supplies it. */
export interface OperatorProviders {
  paymentGateway: PaymentGateway | null;
  push: Push | null;
  smsSender: SmsSender | null;
}

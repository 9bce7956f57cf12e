import axios from 'axios';
import type { NotificationKind, Role } from '@noonplate/contracts/constants';
import type { CardInput } from '../../mobile/src/platform/types';

const REQUEST_TIMEOUT_MS = 60_000;

export interface DevAccount {
  role: Role;
  metro: string | null;
  name: string;
  note: string | null;
  email: string;
  password: string;
}

export interface DevMessage {
  /** Increasing numeric string. */
  id: string;
  channel: 'push' | 'sms' | 'mail';
  userId: string | null;
  userName: string | null;
  kind: NotificationKind | null;
  orderId: string | null;
  title: string;
  text: string;
  /** Mail address or phone number. */
  recipient: string | null;
  deviceTokens: string[];
  sentAt: string;
}

interface MessageFilter {
  deviceToken?: string;
  afterId?: string;
}

interface GatewayCharge {
  id: string;
  last4: string;
  amountCents: number;
  refundedCents: number;
}

export interface GatewaySettings {
  latencyMs: number;
  failureMode: 'none' | 'timeout_before_charge' | 'timeout_after_charge';
}

interface WalletCredit {
  userId: string;
  cashCents?: number;
  coins?: number;
  expiresAt?: string;
}

/** Client of the `/dev` control routes. */
export interface DevApi {
  listAccounts: () => Promise<DevAccount[]>;
  getTime: () => Promise<Date>;
  setTime: (now: Date) => Promise<void>;
  runJobs: () => Promise<void>;
  /** Oldest first. */
  listMessages: (filter?: MessageFilter) => Promise<DevMessage[]>;
  tokenizeCard: (card: CardInput) => Promise<string>;
  listCharges: () => Promise<GatewayCharge[]>;
  getGatewaySettings: () => Promise<GatewaySettings>;
  updateGatewaySettings: (settings: Partial<GatewaySettings>) => Promise<void>;
  creditWallet: (credit: WalletCredit) => Promise<void>;
  resetDatabase: () => Promise<void>;
}

export function createDevApi(apiUrl: string): DevApi {
  const http = axios.create({
    baseURL: `${apiUrl}/dev`,
    timeout: REQUEST_TIMEOUT_MS,
    proxy: false,
  });

  async function listItems<T>(url: string, params?: object): Promise<T[]> {
    return (await http.get<{ items: T[] }>(url, { params })).data.items;
  }

  return {
    listAccounts: () => listItems('/accounts'),
    getTime: async () =>
      new Date((await http.get<{ now: string }>('/clock')).data.now),
    setTime: async now => {
      await http.put('/clock', { now });
    },
    runJobs: async () => {
      await http.post('/jobs/run', {});
    },
    listMessages: filter => listItems('/messages', filter),
    tokenizeCard: async card =>
      (await http.post<{ providerToken: string }>('/card-tokens', card)).data
        .providerToken,
    listCharges: () => listItems('/charges'),
    getGatewaySettings: async () =>
      (await http.get<GatewaySettings>('/payment-gateway')).data,
    updateGatewaySettings: async settings => {
      await http.put('/payment-gateway', settings);
    },
    creditWallet: async credit => {
      await http.post('/wallet-credits', credit);
    },
    resetDatabase: async () => {
      await http.post('/reset', {});
    },
  };
}

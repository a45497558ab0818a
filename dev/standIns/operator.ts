import { randomUUID } from 'node:crypto';

import type { Operator } from '@luumo/contract/orders';

/** A payment request as a stand-in operator holds it. */
export interface StandInPayment {
  /** The `providerRef` of the order. */
  id: string;
  operator: Operator;
  payerPhone: string;
  amountXaf: number;
  status: 'pending' | 'succeeded' | 'failed';
  receiptId: string;
  callbackUrl: string | undefined;
  /** The other fields of the request, which every status response repeats. */
  echoedFields: Record<string, string>;
  /** Set when the operator refused the request without prompting the payer. */
  walletFault?: WalletFault;
  /** Replaces fields of the status response, to reproduce the variants of the real operator. */
  responseOverrides?: Record<string, unknown>;
}

export type WalletFault = 'insufficient_funds' | 'not_found' | 'blocked' | 'limit_reached';

/** The records of both stand-in operators. */
export interface OperatorState {
  /** Newest first. */
  payments: StandInPayment[];
  /** The wallets that cannot pay, by E.164 number. */
  walletFaults: Map<string, WalletFault>;
  accessTokens: Record<Operator, Set<string>>;
}

export function createOperatorState(): OperatorState {
  return {
    payments: [],
    walletFaults: new Map(),
    accessTokens: { mtn: new Set(), orange: new Set() },
  };
}

export function issueAccessToken(tokens: Set<string>): {
  access_token: string;
  expires_in: number;
} {
  const token = randomUUID();
  tokens.add(token);
  return { access_token: token, expires_in: 3600 };
}

export function hasAccessToken(header: unknown, tokens: Set<string>): boolean {
  return tokens.has(/^Bearer (.+)$/.exec(String(header))?.[1] ?? '');
}

export function hasBasicCredentials(header: unknown, username: string, password: string): boolean {
  return header === `Basic ${btoa(`${username}:${password}`)}`;
}

/** The stand-in operators call back to this machine only. */
export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1'].includes(new URL(url).hostname);
}

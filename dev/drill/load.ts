import { setTimeout } from 'node:timers/promises';

import { sendCallbacks } from '../standIns/paymentCallbacks';
import { WORKLOAD } from './actions';
import { getErrorCode, type Journal } from './client';
import type { Deployment } from './deployment';
import type { Trader } from './traders';

const PAYER_PAUSE_MS = 500;
const EXPECTED_REFUSAL_PATTERN = /^(limit_|not_enough_credits$)/;

export interface Load {
  journal: Journal;
  /** Lets the running actions finish, and returns every unexpected failure. */
  stop(): Promise<string[]>;
}

export function startLoad(deployment: Deployment, traders: Trader[]): Load {
  const journal: Journal = {
    acknowledgedIds: { uploads: [], listings: [], messages: [], orders: [], boosts: [] },
    verifiedSessions: [],
    retryCount: 0,
  };
  const failures: string[] = [];
  let isRunning = true;

  async function repeatAction(
    { action, pauseMs }: (typeof WORKLOAD)[number],
    instanceIndex: number,
  ): Promise<void> {
    for (;;) {
      for (const trader of traders) {
        if (!isRunning) return;
        await action({ instanceIndex, deployment, journal }, trader).catch((error: unknown) => {
          const code = getErrorCode(error) ?? String(error);
          if (!EXPECTED_REFUSAL_PATTERN.test(code)) failures.push(`${action.name}: ${code}`);
        });
        await setTimeout(pauseMs);
      }
    }
  }

  const loops = WORKLOAD.flatMap((entry) =>
    deployment.instances.map((_instance, index) => repeatAction(entry, index)),
  );
  return {
    journal,
    async stop() {
      isRunning = false;
      await Promise.all(loops);
      return failures;
    },
  };
}

/** Payers decline every fourth prompt, and operators send each callback 0, 1 or 2 times. */
export function startPayers({ standIns }: Deployment): void {
  let answerCount = 0;
  setInterval(() => {
    for (const payment of standIns.payments.filter(({ status }) => status === 'pending')) {
      answerCount += 1;
      payment.status = answerCount % 4 === 0 ? 'failed' : 'succeeded';
      void sendCallbacks(payment, answerCount % 3);
    }
  }, PAYER_PAUSE_MS).unref();
}

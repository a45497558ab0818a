import { buildMtnStatusBody } from './mtn';
import { isLoopbackUrl, type StandInPayment } from './operator';
import { buildOrangeStatusBody } from './orange';

const CALLBACK_FORMATS = {
  mtn: { method: 'PUT', buildBody: buildMtnStatusBody },
  orange: { method: 'POST', buildBody: buildOrangeStatusBody },
};

/** A callback that cannot be delivered is lost, as with the real operators. */
async function sendCallback(payment: StandInPayment): Promise<void> {
  if (!payment.callbackUrl || !isLoopbackUrl(payment.callbackUrl)) return;
  const { method, buildBody } = CALLBACK_FORMATS[payment.operator];
  const response = await fetch(payment.callbackUrl, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(buildBody(payment)),
  }).catch(() => undefined);
  await response?.body?.cancel();
}

/** Sends `count` simultaneous callbacks that describe `payment`. */
export async function sendCallbacks(payment: StandInPayment, count: number): Promise<void> {
  await Promise.all(Array.from({ length: count }, () => sendCallback(payment)));
}

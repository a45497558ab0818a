import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage, StandIn } from './standIn';

export async function startSmtpStandIn(inbox: InboxMessage[]): Promise<StandIn> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(standIn.isAvailable ? null : new Error('Service unavailable'));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) inbox.unshift({ to: address, text });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection, which must not end this process.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn: StandIn = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    isAvailable: true,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return standIn;
}

import { startHttpStandIn, type InboxMessage, type StandIn } from './standIn';

export const KANNEL_CREDENTIALS = { SMS_USERNAME: 'luumo', SMS_PASSWORD: 'stand-in-password' };

const SMS_LENGTH = 160;
const NON_GSM_PATTERN = /[^\n\r -_a-~£¥èéùìòÇØøÅåÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]/g;

export function startKannelStandIn(inbox: InboxMessage[]): Promise<StandIn> {
  return startHttpStandIn((server) => {
    server.get<{ Querystring: Record<string, string | undefined> }>(
      '/cgi-bin/sendsms',
      ({ query }, reply) => {
        const { username, password, from, to, text = '' } = query;
        reply.type('text/html');
        if (
          username !== KANNEL_CREDENTIALS.SMS_USERNAME ||
          password !== KANNEL_CREDENTIALS.SMS_PASSWORD
        ) {
          return reply.status(403).send('Authorization failed for sendsms');
        }
        if (!to) return reply.status(400).send('Missing receiver number, rejected');
        if (!from) return reply.status(400).send('Sender missing and no global set, rejected');
        // Kannel truncates the text and replaces characters outside GSM-7, and still accepts it.
        inbox.unshift({ to, text: text.replace(NON_GSM_PATTERN, '?').slice(0, SMS_LENGTH) });
        return reply.status(202).send('0: Accepted for delivery');
      },
    );
  });
}

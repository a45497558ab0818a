import { z } from 'zod';

import { startHttpStandIn, type StandIn } from './standIn';

const pushSchema = z.object({
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
  topic: z.string().optional(),
  collapse_id: z.string().max(64).optional(),
  android: z.record(z.string(), z.unknown()).optional(),
  data: z.record(z.string(), z.unknown()).default({}),
});
export type ReceivedPush = z.infer<typeof pushSchema>;

const requestSchema = z.object({ notifications: z.array(pushSchema).min(1).max(100) });

/** Responds as Gorush does with `core.sync` on. `invalidTokens` are reported as unregistered. */
export function startGorushStandIn(
  pushes: ReceivedPush[],
  invalidTokens: Set<string>,
): Promise<StandIn> {
  return startHttpStandIn((server) => {
    server.post('/api/push', ({ body }, reply) => {
      const notifications = requestSchema.safeParse(body).data?.notifications;
      if (!notifications)
        return reply.status(400).send({ code: 400, message: 'Missing notifications field.' });
      pushes.unshift(...notifications);
      const logs = notifications
        .flatMap(({ tokens }) => tokens)
        .filter((token) => invalidTokens.has(token))
        .map(() => ({ type: 'failed-push', token: '**********', error: 'Unregistered' }));
      return reply.send({ success: 'ok', counts: notifications.length, logs });
    });
  });
}

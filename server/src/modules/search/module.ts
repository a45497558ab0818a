import { searchPageSchema, searchQuerySchema } from '@luumo/contract/search';

import { buildPage, isOlderThanCursor, PAGE_ROW_LIMIT } from '../../database/pagination';
import type { ServerModule } from '../../serverModule';
import { buildListingCard, CARD_COLUMNS } from '../listings/cards';
import { isPubliclyListed } from '../listings/visibility';

export const searchModule: ServerModule = {
  registerRoutes(server, { database, clock }) {
    server.get('/listings', {
      config: { access: 'public' },
      schema: { querystring: searchQuerySchema, response: { 200: searchPageSchema } },
      handler: async ({ query }) => {
        const now = clock.now();
        const rows = await database
          .selectFrom('listings')
          .select(CARD_COLUMNS)
          .where(isPubliclyListed(now))
          .where((eb) => eb.and({ categoryId: query.category, region: query.region }))
          .where(isOlderThanCursor('createdAt', 'id', query.cursor))
          .orderBy('createdAt', 'desc')
          .orderBy('id', 'desc')
          .limit(PAGE_ROW_LIMIT)
          .execute();
        const cards = rows.map((row) => buildListingCard(row, now));
        return {
          ...buildPage(cards, ({ createdAt, id }) => [createdAt, id]),
          correctedQuery: null,
        };
      },
    });
  },
};

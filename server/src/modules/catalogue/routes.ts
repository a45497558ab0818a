import { createPageSchema } from '@luumo/contract/common';
import {
  suggestionSchema,
  suggestionsQuerySchema,
  titleMatchQuerySchema,
  titleMatchSchema,
} from '@luumo/contract/search';

import type { HttpServer } from '../../http/httpServer';
import { buildProductSummary } from './products';
import { getProductRoles, parseTitle } from './subjects';
import { listSuggestions } from './suggestions';

export function registerCatalogueRoutes(server: HttpServer): void {
  server.get('/products/suggestions', {
    config: { access: 'public' },
    schema: {
      querystring: suggestionsQuerySchema,
      response: { 200: createPageSchema(suggestionSchema) },
    },
    handler: ({ query }) => ({ items: listSuggestions(query), nextCursor: null }),
  });

  server.get('/products/match', {
    config: { access: 'public' },
    schema: { querystring: titleMatchQuerySchema, response: { 200: titleMatchSchema } },
    handler: ({ query }) => {
      const [subject] = getProductRoles(parseTitle(query.title)).subjects;
      return { product: subject ? buildProductSummary(subject) : null };
    },
  });
}

import type { AppContext } from '../../../context';
import { PAGE_ROW_LIMIT } from '../../../database/pagination';
import { prepareQuery, type PreparedQuery } from '../../../database/preparedQuery';
import { CARD_COLUMNS, type CardRow } from '../../listings/cards';
import { selectPublicMatchId } from './listedTerms';
import { canReusePlan, selectPageKeys } from './pageKeys';
import { getQueryShape, type QueryShape, type SearchValues, type SortKey } from './queryShape';
import { getOrderBy } from './sortOrders';

type PageRow = CardRow & SortKey;
type PageQuery = PreparedQuery<SearchValues, PageRow>;

const queriesByShape = new Map<string, PageQuery>();

function createPageQuery(shape: QueryShape): PageQuery {
  return prepareQuery<SearchValues, PageRow>(
    (database, bind) =>
      database
        .selectFrom(selectPageKeys(shape, bind).as('page'))
        .innerJoin('listings', 'listings.id', 'page.id')
        .select(CARD_COLUMNS)
        .select(['page.sortValue', 'page.rankedAt'])
        .$if(shape.hasAbsentTsquery, (query) =>
          query.where(
            selectPublicMatchId(bind('absentTsquery', 'tsquery'), bind('now', 'timestamptz')),
            'is',
            null,
          ),
        )
        .orderBy(getOrderBy(shape.order)),
    { reusePlan: canReusePlan(shape) },
  );
}

function getPageQuery(shape: QueryShape): PageQuery {
  const key = JSON.stringify(shape);
  const query = queriesByShape.get(key) ?? createPageQuery(shape);
  queriesByShape.set(key, query);
  return query;
}

export async function selectPageRows(
  context: AppContext,
  values: SearchValues,
): Promise<PageRow[]> {
  const shape = getQueryShape(values);
  if (shape.order === 'nearest' && (shape.hasProducts || !shape.hasTsquery)) {
    const nearbyRows = await getPageQuery({ ...shape, order: 'nearby' })(context, values);
    if (nearbyRows.length === PAGE_ROW_LIMIT) return nearbyRows;
  }
  return getPageQuery(shape)(context, values);
}

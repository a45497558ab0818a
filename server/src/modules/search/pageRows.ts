import type { AppContext } from '../../context';
import { PAGE_ROW_LIMIT } from '../../database/pagination';
import { prepareQuery, type PreparedQuery } from '../../database/preparedQuery';
import { CARD_COLUMNS, type CardRow } from '../listings/cards';
import {
  FILTER_CONDITIONS,
  getOrderBy,
  selectPageKeys,
  type FilterName,
  type QueryShape,
  type SearchValues,
  type SortKey,
} from './matchQueries';

export type PageRow = CardRow & SortKey;
type PageQuery = PreparedQuery<SearchValues, PageRow>;

const FILTER_NAMES = Object.keys(FILTER_CONDITIONS) as FilterName[];

const queriesByShape = new Map<string, PageQuery>();

/** The best index for words or a price range depends on how many listings they match. */
function hasStablePlan({ source, filterNames }: QueryShape): boolean {
  return (
    source !== 'terms' && !filterNames.includes('priceMin') && !filterNames.includes('priceMax')
  );
}

function createPageQuery(shape: QueryShape): PageQuery {
  return prepareQuery<SearchValues, PageRow>(
    (database, bind) =>
      database
        .selectFrom(selectPageKeys(shape, bind).as('page'))
        .innerJoin('listings', 'listings.id', 'page.id')
        .select(CARD_COLUMNS)
        .select(['page.sortValue', 'page.rankedAt'])
        .orderBy(getOrderBy(shape)),
    { reusePlan: hasStablePlan(shape) },
  );
}

function getPageQuery(shape: QueryShape): PageQuery {
  const key = [shape.source, shape.order, ...shape.filterNames].join();
  const query = queriesByShape.get(key) ?? createPageQuery(shape);
  queriesByShape.set(key, query);
  return query;
}

function getShape(values: SearchValues): QueryShape {
  const sourceWithoutTerms = values.productIds.length > 0 ? 'products' : 'all';
  return {
    source: values.tsquery ? 'terms' : sourceWithoutTerms,
    order: values.sort ?? 'newest',
    filterNames: FILTER_NAMES.filter((name) => values[name] || values[name] === 0),
  };
}

export async function selectPageRows(
  context: AppContext,
  values: SearchValues,
): Promise<PageRow[]> {
  const shape = getShape(values);
  if (shape.order === 'nearest' && shape.source !== 'terms') {
    const nearbyRows = await getPageQuery({ ...shape, order: 'nearby' })(context, values);
    if (nearbyRows.length === PAGE_ROW_LIMIT) return nearbyRows;
  }
  return getPageQuery(shape)(context, values);
}

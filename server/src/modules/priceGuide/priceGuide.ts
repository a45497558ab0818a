import type { Timestamp } from '@luumo/contract/common';
import {
  PRICE_GUIDE_DAYS,
  PRICE_GUIDE_MIN_SELLERS,
  type PriceGuide,
  type PriceGuideQuery,
} from '@luumo/contract/priceGuide';
import type { Region } from '@luumo/contract/regions';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { prepareQuery, type PreparedQuery } from '../../database/preparedQuery';
import { subtractDuration } from '../../time';
import { buildProductSummary } from '../catalogue/products';
import { findPriceGroup } from './priceGroup';

/** The guide reads this many of the latest listings, which bounds its cost for common products. */
const SAMPLE_SIZE = 500;

interface SampleValues {
  priceGroup: string;
  since: Timestamp;
  region: Region | undefined;
  /** Null reads every listing of the period. */
  sampleSize: number | null;
}

interface Statistics {
  sellers: number;
  listingCount: number;
  quartiles: number[] | null;
}

const NO_STATISTICS: Statistics = { sellers: 0, listingCount: 0, quartiles: null };

/** Each seller counts once, with the price of their latest listing. */
function prepareStatisticsQuery(
  scope: PriceGuide['scope'],
): PreparedQuery<SampleValues, Statistics> {
  return prepareQuery<SampleValues, Statistics>((database, bind) => {
    const isInScope = scope === 'region' ? sql`region = ${bind('region', 'region')}` : sql`true`;
    const statistics = sql<Statistics>`(
      WITH sample AS (
        SELECT user_id, price_xaf, created_at FROM listings
        WHERE price_group = ${bind('priceGroup', 'text')} AND ${isInScope}
          AND created_at > ${bind('since', 'timestamptz')}
          AND status IN ('active', 'sold', 'expired') AND NOT owner_suspended
        ORDER BY created_at DESC LIMIT ${bind('sampleSize', 'integer')}
      )
      SELECT count(*) AS sellers, (SELECT count(*) FROM sample) AS listing_count,
        percentile_cont(ARRAY[0.25, 0.5, 0.75]) WITHIN GROUP (ORDER BY price_xaf) AS quartiles
      FROM (
        SELECT DISTINCT ON (user_id) price_xaf FROM sample ORDER BY user_id, created_at DESC
      ) AS latest_prices
    )`;
    return database.selectFrom(statistics.as('statistics')).selectAll();
  });
}

const selectRegionStatistics = prepareStatisticsQuery('region');
const selectCountryStatistics = prepareStatisticsQuery('country');

async function getStatistics(context: AppContext, values: SampleValues): Promise<Statistics> {
  const selectStatistics = values.region ? selectRegionStatistics : selectCountryStatistics;
  const [statistics = NO_STATISTICS] = await selectStatistics(context, values);
  const isFilledByFewSellers =
    statistics.sellers < PRICE_GUIDE_MIN_SELLERS && statistics.listingCount === values.sampleSize;
  return isFilledByFewSellers
    ? getStatistics(context, { ...values, sampleSize: null })
    : statistics;
}

function buildPrices({ sellers, quartiles }: Statistics): Omit<PriceGuide, 'scope' | 'product'> {
  const prices = sellers >= PRICE_GUIDE_MIN_SELLERS && quartiles ? quartiles.map(Math.round) : [];
  const [lowXaf = null, medianXaf = null, highXaf = null] = prices;
  return { sellers, lowXaf, medianXaf, highXaf };
}

export async function getPriceGuide(
  context: AppContext,
  { q, unit, region }: PriceGuideQuery,
): Promise<PriceGuide> {
  const group = findPriceGroup(q, unit);
  if (!group) return { scope: 'country', product: null, ...buildPrices(NO_STATISTICS) };

  const product = buildProductSummary(group.product);
  const since = subtractDuration(context.clock.now(), { days: PRICE_GUIDE_DAYS });
  const values = { priceGroup: group.key, since, region, sampleSize: SAMPLE_SIZE };
  const regional = region ? await getStatistics(context, values) : NO_STATISTICS;
  if (regional.sellers >= PRICE_GUIDE_MIN_SELLERS) {
    return { scope: 'region', product, ...buildPrices(regional) };
  }
  const national = await getStatistics(context, { ...values, region: undefined });
  return { scope: 'country', product, ...buildPrices(national) };
}

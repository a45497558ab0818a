import type { Region } from '@luumo/contract/regions';

export function PriceGuideHint(_props: {
  title: string;
  unit: string;
  region?: Region;
  priceXaf?: number;
}): null {
  return null;
}

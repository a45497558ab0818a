import type { Region } from '@luumo/contract/regions';

export function BannerCarousel(_props: { region?: Region; categoryId?: string }): null {
  return null;
}

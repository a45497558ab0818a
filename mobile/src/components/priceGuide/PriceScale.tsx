import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { PriceRange } from '../../hooks/priceGuide';

/** The distance from the centre, in percent of the width, of the value furthest from the median. */
const MAX_OFFSET_PERCENT = 45;
/** Keeps the band within the middle of the scale when the price is inside it. */
const BAND_MARGIN_FACTOR = 1.8;

const Track = styled.View`
  height: 10px;
  margin: ${({ theme }) => theme.space.sm}px 0;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Band = styled.View`
  position: absolute;
  height: 100%;
  border-radius: 5px;
  opacity: 0.55;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const MarkerAnchor = styled.View`
  position: absolute;
  width: 0;
  height: 100%;
  align-items: center;
  justify-content: center;
`;

export const MedianMarker = styled.View`
  width: 4px;
  height: 26px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export const PriceMarker = styled.View`
  width: 18px;
  height: 18px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.text};
  border-radius: 9px;
  background-color: ${({ theme }) => theme.colors.boost};
`;

interface PriceScaleProps {
  range: PriceRange;
  priceXaf: number;
}

/** The middle half of the asking prices around their median, with one price marked on it. */
export function PriceScale({ range, priceXaf }: PriceScaleProps): ReactElement {
  const { lowXaf, medianXaf, highXaf } = range;
  const bandRadiusXaf = Math.max(medianXaf - lowXaf, highXaf - medianXaf, 1);
  const radiusXaf = Math.max(bandRadiusXaf * BAND_MARGIN_FACTOR, Math.abs(priceXaf - medianXaf));
  const getPercent = (amountXaf: number): number =>
    50 + ((amountXaf - medianXaf) / radiusXaf) * MAX_OFFSET_PERCENT;
  return (
    <Track aria-hidden>
      <Band style={{ left: `${getPercent(lowXaf)}%`, right: `${100 - getPercent(highXaf)}%` }} />
      <MarkerAnchor style={{ left: '50%' }}>
        <MedianMarker />
      </MarkerAnchor>
      <MarkerAnchor style={{ left: `${getPercent(priceXaf)}%` }}>
        <PriceMarker />
      </MarkerAnchor>
    </Track>
  );
}

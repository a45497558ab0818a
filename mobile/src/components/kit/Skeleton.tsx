import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Column, Row } from './Layout';

interface SkeletonProps {
  rowHeights?: number[];
  columnCount?: number;
}

const Block = styled.View<{ $height: number }>`
  flex: 1;
  height: ${({ $height }) => $height}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export function Skeleton({
  rowHeights = [84, 84, 84],
  columnCount = 1,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" accessible aria-label={t('common.loading')} $gap="md">
      {rowHeights.map((height, rowIndex) => (
        <Row key={rowIndex} $gap="md">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Block key={columnIndex} $height={height} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

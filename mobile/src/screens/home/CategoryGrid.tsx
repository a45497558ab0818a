import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Flame from 'lucide-react-native/icons/flame';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Tractor from 'lucide-react-native/icons/tractor';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { Skeleton } from '../../components/kit/Skeleton';
import { Text } from '../../components/kit/Text';
import type { Tone } from '../../components/kit/tones';
import { Touchable } from '../../components/kit/Touchable';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';
import { openSearch } from '../../hooks/searchRoute';

interface CategoryStyle {
  icon?: LucideIcon;
  tone?: Tone;
}

/** A category that is not named here gets the default style of `CategoryLink`. */
const CATEGORY_STYLES: Record<string, CategoryStyle> = {
  fruits_vegetables: { icon: Carrot, tone: 'success' },
  grains: { icon: Wheat, tone: 'warning' },
  equipment: { icon: Tractor, tone: 'success' },
  livestock: { icon: Beef, tone: 'warning' },
  bioenergy: { icon: Flame, tone: 'warning' },
  inputs: { icon: Sprout, tone: 'success' },
};

/** The window width, at a font scale of 1, that four columns need to keep each word whole. */
const MIN_FOUR_COLUMN_WIDTH = 300;

const Grid = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.xs}px`};
`;

const Cell = styled(Touchable)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => Math.floor(100 / $columnCount)}%;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.xs}px 2px;
`;

function CategoryLink({
  categoryId,
  label,
  icon = ShoppingBasket,
  tone = 'warning',
}: CategoryStyle & { categoryId?: string; label: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  return (
    <Cell
      $columnCount={columnCount}
      role="link"
      onPress={() => openSearch({ category: categoryId })}
    >
      <IconDisc icon={icon} tone={tone} size={44} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Cell>
  );
}

export function CategoryGrid(): ReactElement | null {
  const { t } = useTranslation();
  const { formatCategory } = useFormat();
  const { data: categories, isLoading } = useCategories();
  if (!categories) return isLoading ? <Skeleton rowHeights={[176]} /> : null;
  return (
    <Grid $gap="none">
      {categories.map((category) => (
        <CategoryLink
          key={category.id}
          categoryId={category.id}
          label={formatCategory(category)}
          {...CATEGORY_STYLES[category.id]}
        />
      ))}
      <CategoryLink label={t('search.seeAll')} icon={LayoutGrid} tone="solid" />
    </Grid>
  );
}

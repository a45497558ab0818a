import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Chip } from '../../components/kit/Chip';
import { ChipRow } from '../../components/kit/ChipRow';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';

interface CategoryChipsProps {
  value: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

/** How much of the previous chip stays in view, to show that the row scrolls. */
const SCROLL_MARGIN = 64;

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormat();
  const { data: categories = [] } = useCategories();
  const options = [
    { id: undefined, label: t('search.allCategories') },
    ...categories.map((category) => ({ id: category.id, label: formatCategory(category) })),
  ];
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset = chipOffsets[options.findIndex(({ id }) => id === value)] ?? 0;
  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0), animated: false });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef} role="radiogroup">
      {options.map(({ id, label }, index) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={label}
          isSelected={id === value}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
          }
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

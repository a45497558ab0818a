import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/kit/Chip';
import { ChipRow } from '../../components/kit/ChipRow';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';

interface CategoryChipsProps {
  value: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormat();
  const { data: categories = [] } = useCategories();
  const options = [
    { id: undefined, label: t('search.allCategories') },
    ...categories.map((category) => ({ id: category.id, label: formatCategory(category) })),
  ];
  return (
    <ChipRow role="radiogroup">
      {options.map(({ id, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { sunkenBoxStyle } from '../../components/kit/Field';
import { Icon } from '../../components/kit/Icon';
import { Sprig } from '../../components/kit/Sprig';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { openSearch } from '../../hooks/searchRoute';
import type { ColorRole } from '../../theme/theme';

const Box = styled(Touchable)<{ $edge: ColorRole }>`
  ${sunkenBoxStyle}
`;

/** Looks like the keyword box, and opens Search with the real one focused. */
export function SearchLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box role="link" $edge="fieldEdge" onPress={() => openSearch({}, { shouldFocus: true })}>
      <Sprig size={38} top={5} right={10} />
      <Icon icon={Search} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1}>
        {t('search.homePrompt')}
      </Text>
    </Box>
  );
}

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { goBack } from '../hooks/navigation';
import { IconButton } from './kit/IconButton';
import { FlexColumn, Row } from './kit/Layout';
import { Sprig } from './kit/Sprig';
import { Text } from './kit/Text';

export interface ScreenHeaderProps {
  /** An element replaces the title text and its leaf motif. */
  title: string | ReactElement;
  /** A tab's screen has a larger title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
}

// At 320 px, a longer title would run over the leaf motif.
const MAX_DECORATED_TITLE_LENGTH = 16;

const Bar = styled(Row)`
  min-height: 64px;
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px;
`;

export function ScreenHeader({
  title,
  isTab,
  actions,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bar $gap="sm">
      {!isTab && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => onBack()} />}
      <FlexColumn $padding={isTab ? 'none' : 'xs'}>
        {typeof title === 'string' ? (
          <>
            {title.length <= MAX_DECORATED_TITLE_LENGTH && <Sprig size={48} top={-8} right={4} />}
            <Text
              variant={isTab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </>
        ) : (
          title
        )}
      </FlexColumn>
      {actions}
    </Bar>
  );
}

import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';

const DELIVERY_ICONS = { sending: Clock, sent: Check, read: CheckCheck };

interface BubbleProps {
  isOwn: boolean;
  text?: string | null;
  time?: string;
  delivery?: keyof typeof DELIVERY_ICONS;
}

const Frame = styled.View<{ $isOwn: boolean; $background: 'primary' | 'accentTint' | 'card' }>`
  flex-shrink: 1;
  max-width: 85%;
  gap: 2px;
  padding: 8px 12px 6px;
  border-radius: 18px;
  ${({ $isOwn }) => `border-bottom-${$isOwn ? 'right' : 'left'}-radius: 4px;`}
  background-color: ${({ theme, $background }) => theme.colors[$background]};
  box-shadow: ${({ theme }) => theme.shadows.raised};
`;

export const PhotoFrame = styled.View`
  width: 208px;
  height: 156px;
  margin: -4px -8px 2px;
  overflow: hidden;
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** Holds `text`, or `children` for a photo or an offer. */
export function Bubble({
  isOwn,
  text,
  time,
  delivery,
  children,
}: PropsWithChildren<BubbleProps>): ReactElement {
  const { t } = useTranslation();
  const ownBackground = text ? 'primary' : 'accentTint';
  const captionColor = isOwn && text ? 'onPrimary' : 'textSecondary';
  return (
    <Frame $isOwn={isOwn} $background={isOwn ? ownBackground : 'card'}>
      {text ? (
        <Text color={isOwn ? 'onPrimary' : 'text'} selectable>
          {text}
        </Text>
      ) : (
        children
      )}
      <Row $gap="xs" $justify="flex-end">
        {time !== undefined && (
          <Text variant="caption" color={captionColor}>
            {time}
          </Text>
        )}
        {delivery && (
          <Column role="img" accessible aria-label={t(`chat.${delivery}`)}>
            <Icon icon={DELIVERY_ICONS[delivery]} size={16} color={captionColor} />
          </Column>
        )}
      </Row>
    </Frame>
  );
}

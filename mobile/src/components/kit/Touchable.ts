import { selectionAsync } from 'expo-haptics';
import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';
import { styled } from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
}

/** The base of every control: a button role, press feedback and a haptic tick. */
export const Touchable = styled.Pressable.attrs(({ role = 'button', onPress }) => ({
  role,
  onPress: (event: GestureResponderEvent) => {
    if (Platform.OS !== 'web') void selectionAsync();
    onPress?.(event);
  },
}))`
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};

  &:active {
    opacity: 0.7;
  }
`;

import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';
import { styled } from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
}

// On Android `selectionAsync` runs the vibration motor, whatever the touch feedback setting.
function playHapticTick(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else if (Platform.OS === 'ios') void selectionAsync();
}

/** The base of every control: a button role, press feedback and a haptic tick. */
export const Touchable = styled.Pressable.attrs(({ role = 'button', onPress }) => ({
  role,
  onPress: (event: GestureResponderEvent) => {
    playHapticTick();
    onPress?.(event);
  },
}))`
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};

  &:active {
    opacity: 0.7;
  }
`;

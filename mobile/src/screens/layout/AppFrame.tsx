import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { FlexColumn, Ground } from '../../components/kit/Layout';
import { NoticeToast } from '../../components/notices/NoticeToast';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useUserSync } from '../../hooks/account';
import { useChatSync } from '../../hooks/chatSync';
import { useCrashReports } from '../../hooks/crashReports';
import { useIsKeyboardVisible } from '../../hooks/keyboard';
import { useLanguageSync } from '../../hooks/language';
import { useNoticeSync } from '../../hooks/noticeSync';
import { usePendingOrderResume } from '../../hooks/pendingOrder';
import { useInterruptedPickRecovery } from '../../hooks/photos';

const SafeColumn = styled(FlexColumn)<{ $topInset: number; $bottomInset: number }>`
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.size.maxContentWidth}px;
  padding: ${({ $topInset, $bottomInset }) => `${$topInset}px 0px ${$bottomInset}px`};
`;

/** Keeps every screen clear of the system bars and the keyboard, and runs the background syncs. */
export function AppFrame(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  useCrashReports();
  useUserSync();
  useLanguageSync();
  useChatSync();
  useNoticeSync();
  usePendingOrderResume();
  useInterruptedPickRecovery();

  return (
    <Ground>
      {/* Android draws edge to edge, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <SafeColumn $topInset={insets.top} $bottomInset={isKeyboardVisible ? 0 : insets.bottom}>
          <OfflineBanner />
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}
          />
          <NoticeToast topInset={insets.top} />
        </SafeColumn>
      </KeyboardAvoidingView>
    </Ground>
  );
}

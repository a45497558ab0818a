import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from './FloatingTabBar';
import { TabScene } from './TabScene';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}

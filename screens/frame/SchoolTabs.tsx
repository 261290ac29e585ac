import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout, useTheme } from '@/contexts/theme';
import { WithTabBar } from './TabBar';

/** In a browser, a tab that is only covered would still take the keyboard's focus. */
function HiddenUnlessChosen({ isChosen, children }: { isChosen(): boolean; children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return <View style={focused || isChosen() ? styles.shown : styles.hidden}>{children}</View>;
}

export function SchoolTabs(): ReactNode {
  const { colors } = useTheme();
  const { wide } = useLayout();
  return (
    <WithTabBar shown={!wide}>
      <Tabs
        tabBar={() => null}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        screenLayout={({ navigation, route, children }) => {
          const isChosen = (): boolean => {
            const { routes, index } = navigation.getState();
            return routes[index]?.key === route.key;
          };
          return <HiddenUnlessChosen isChosen={isChosen}>{children}</HiddenUnlessChosen>;
        }}
      />
    </WithTabBar>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

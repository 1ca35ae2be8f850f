import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useWishlistPrefetch } from '../api/wishlist.js';
import { AccessibilityLayer } from '../components/AccessibilityLayer.js';
import { PromptHost } from '../components/PromptHost.js';
import { SheetHost } from '../components/SheetHost.js';
import { ToastHost } from '../components/ToastHost.js';
import { usePushNotifications } from '../hooks/usePushNotifications.js';
import { navigationRef } from '../services/rootNavigation.js';
import { useServices } from '../services/useServices.js';
import { subscribeToAccountChange } from '../stores/sessionStore.js';
import { useTheme } from '../theme/theme.js';
import { createLinking } from './linking.js';
import { ScreenGuard } from './ScreenGuard.js';
import { stackScreens, tabScreens } from './screenRegistry.js';
import { TabBar } from './TabBar.js';

const RootStack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const LAYER_STYLE = { flex: 1 };
const DOCUMENT_TITLE = { formatter: () => 'Hob & Hatch' };

function TabNavigator() {
  usePushNotifications();
  useWishlistPrefetch();
  return (
    <Tabs.Navigator
      detachInactiveScreens
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ScreenGuard isTab>{children}</ScreenGuard>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(tabScreens).map(([name, { getComponent }]) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

function promptSignInAfterExpiry({ endReason }) {
  if (endReason === 'expired' && navigationRef.isReady()) navigationRef.navigate('SignIn');
}

export function AppNavigator() {
  const { apiUrl, pdf } = useServices();
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  useEffect(() => subscribeToAccountChange(promptSignInAfterExpiry), []);
  // Downloaded invoices and quotes belong to one account.
  useEffect(() => subscribeToAccountChange(pdf.deleteFiles), [pdf]);

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <AccessibilityLayer style={LAYER_STYLE}>
        <RootStack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ route, children }) => (
            <ScreenGuard requiresSignIn={stackScreens[route.name]?.requiresSignIn}>{children}</ScreenGuard>
          )}
        >
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(stackScreens).map(([name, { getComponent }]) => (
            <RootStack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </RootStack.Navigator>
        <pdf.Overlay />
      </AccessibilityLayer>
      <ToastHost />
      <PromptHost />
      <SheetHost />
    </NavigationContainer>
  );
}

import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Closes every screen above the tabs and shows the tab `name`. */
export function navigateToTab(name, params) {
  navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
}

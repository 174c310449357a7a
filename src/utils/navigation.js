export const TAB_ROOT = 'TabRoot';

/** A screen opened from a link has no history, so it falls back to its navigator's first screen. */
export function goBackOrHome(navigation) {
  if (navigation.canGoBack()) return navigation.goBack();
  navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
}

export function openTabRoot(navigation, tabName) {
  navigation.navigate(tabName, { screen: TAB_ROOT, pop: true });
}

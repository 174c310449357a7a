import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STACK_SCREENS, TABS } from './routes.js';
import { Icon } from '../components/Icon.js';
import { CountBadge } from '../components/Tag.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useSummary } from '../queries/account.js';
import { colors, fonts, sizes, spacing } from '../styles/index.js';

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({ tab, isSelected, unreadCount, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${tab.name}`);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={unreadCount ? `${label}, ${t('chat.unread', { count: unreadCount })}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? tab.icon : `${tab.icon}-outline`}
          size={24}
          color={isSelected ? colors.brand : colors.muted}
        />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        variant="tab"
        color={isSelected ? colors.accent : colors.muted}
        allowFontScaling={false}
        numberOfLines={1}
        style={isSelected && fonts.bold}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const summary = useSummary().data;
  const screenName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (STACK_SCREENS.some(({ name, hasFooter }) => name === screenName && hasFooter)) return null;

  // Stacks and lists listen for tabPress, to return to their root and to scroll to the top.
  function selectTab(route, isSelected) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          isSelected={index === state.index}
          unreadCount={route.name === 'my' ? summary?.unreadMessageCount : 0}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', gap: spacing.xxs },
  badge: { position: 'absolute', top: -4, left: 16, maxWidth: sizes.touchTarget },
});

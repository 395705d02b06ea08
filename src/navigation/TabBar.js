import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

const tabsByRouteName = {
  Plan: { icon: 'navigate', labelKey: 'tabs.plan' },
  Map: { icon: 'map', labelKey: 'tabs.map' },
  Tickets: { icon: 'ticket', labelKey: 'tabs.tickets' },
  Account: { icon: 'person', labelKey: 'tabs.account' },
};

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.tiny) }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = tabsByRouteName[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.foregroundTertiary;
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {t(labelKey)}
            </AppText>
          </PressableScale>
        );
      })}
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
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.small, paddingBottom: 2 },
});

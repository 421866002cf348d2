import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import type { TabParams } from '../types/routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: Sun,
  Trends: ChartLine,
  Patterns: Sparkles,
  Medications: Pill,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, { backgroundColor: isSelected ? colors.soft : colors.card }]}>
                <Icon icon={TAB_ICONS[name as keyof TabParams]} color={color} size={22} />
              </View>
              <Text preset={isSelected ? 'smallStrong' : 'small'} color={color} maxScale={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  indicator: { width: 52, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});

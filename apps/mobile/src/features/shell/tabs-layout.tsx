import { formatLocalDate } from '@meal-logging/domain';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStartMeal } from '../drafts/use-start-meal';
import { useSelectedDate } from '../meals/selected-date';

const TAB_ICONS = { index: House, reports: ChartColumn, ideas: Lightbulb, pet: Sprout };

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const startMeal = useStartMeal();
  const { selectedDate } = useSelectedDate();
  const activeTabName = state.routes[state.index]?.name;

  /** Reports keeps its period, and returns to today. */
  function openTab(name: string): void {
    const params = state.routes.find((route) => route.name === name)?.params;
    navigation.navigate(
      name,
      name === 'reports' && params ? { ...params, date: formatLocalDate(new Date()) } : undefined,
    );
  }

  function renderTab(name: keyof typeof TAB_ICONS): ReactNode {
    const isSelected = activeTabName === name;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        accessibilityState={{ selected: isSelected }}
        aria-current={isSelected && 'page'}
        onPress={() => openTab(name)}
        style={[layout.center, styles.tab]}
      >
        <Icon source={TAB_ICONS[name]} color={color} size={24} />
        <Text variant="footnote" color={color} maxScale={maxTextScale.graphic}>
          {t(`shell.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={[layout.column, styles.tabs]}>
        {renderTab('index')}
        {renderTab('reports')}
        <Touchable
          aria-label={t('shell.addMeal')}
          onPress={() => (activeTabName === 'index' ? startMeal(undefined, selectedDate) : startMeal())}
          style={[layout.center, styles.addButton]}
        >
          <Icon source={Plus} color="onPrimary" size={28} />
        </Touchable>
        {renderTab('ideas')}
        {renderTab('pet')}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  addButton: {
    width: 58,
    height: 58,
    marginTop: -10,
    marginHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.primary}55`,
  },
}));

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { GuideScreen } from '../screens/GuideScreen';
import { LetterScreen } from '../screens/LetterScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Record: 'stopwatch',
  Summary: 'stats-chart',
  Letter: 'mail',
  Guide: 'book',
} as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'brand' : 'textCaption'}
          />
        ),
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="caption"
            weight={focused ? 'semibold' : 'regular'}
            color={focused ? 'brand' : 'textCaption'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {children}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Summary" component={SummaryScreen} />
      <Tab.Screen name="Letter" component={LetterScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
    </Tab.Navigator>
  );
}

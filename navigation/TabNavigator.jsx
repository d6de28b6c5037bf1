import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useIsTablet } from '../hooks/useIsTablet';
import ListScreen from '../screens/ListScreen';
import MapScreen from '../screens/MapScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { colors, spacing, TAB_BAR_HEIGHT } from '../theme';

const Tab = createBottomTabNavigator();

const TAB_ICONS = { Map: 'map', List: 'list', Settings: 'settings' };

function getTabOptions(routeName, bottomInset) {
  const icon = TAB_ICONS[routeName];
  return {
    headerShown: false,
    tabBarAccessibilityLabel: routeName,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, paddingTop: spacing.xs },
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
    tabBarLabel: ({ color }) => (
      <AppText variant="tabLabel" color={color}>
        {routeName}
      </AppText>
    ),
  };
}

/** A tablet has no List tab: its Map tab shows the list beside the map. */
export default function TabNavigator() {
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name, insets.bottom)}>
      <Tab.Screen name="Map" component={MapScreen} />
      {!isTablet && <Tab.Screen name="List" component={ListScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

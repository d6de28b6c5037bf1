import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Toast from '../components/Toast';
import VisitCard from '../components/VisitCard';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import LocationPromptScreen from '../screens/LocationPromptScreen';
import MyReportsScreen from '../screens/MyReportsScreen';
import PlaceSearchScreen from '../screens/PlaceSearchScreen';
import ReportIssueScreen from '../screens/ReportIssueScreen';
import StationDetailScreen from '../screens/StationDetailScreen';
import { selectIsMotionReduced } from '../store/selectors';
import { navigationTheme } from '../theme';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const ROUTES_WITH_BOTTOM_BAR = ['Tabs', 'ReportIssue'];

export default function RootNavigator() {
  useAppLifecycle();
  const isOnboarded = useSelector((state) => state.settings.onboarded);
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [routeName, setRouteName] = useState('Tabs');
  const getTransition = (animation) => ({ animation: isMotionReduced ? 'none' : animation });
  // A swipe down would compete with the form's map and its scrolling.
  const sheetOptions = { ...getTransition('slide_from_bottom'), gestureEnabled: false };

  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={({ routes, index }) => setRouteName(routes[index].name)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Without animation, a detached screen is `display: none`, for which iOS destroys the map.
          detachPreviousScreen: false,
          cardStyle: styles.card,
          ...getTransition('default'),
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={getTransition('fade')} />
            <Stack.Screen
              name="PlaceSearch"
              component={PlaceSearchScreen}
              options={getTransition('fade')}
            />
            <Stack.Screen name="StationDetail" component={StationDetailScreen} />
            <Stack.Screen name="MyReports" component={MyReportsScreen} />
            <Stack.Screen name="ReportIssue" component={ReportIssueScreen} options={sheetOptions} />
            <Stack.Screen
              name="LocationPrompt"
              component={LocationPromptScreen}
              options={sheetOptions}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={LocationPromptScreen} />
        )}
      </Stack.Navigator>
      <VisitCard />
      <Toast hasBottomBar={ROUTES_WITH_BOTTOM_BAR.includes(routeName)} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

import { FatigueProvider } from '../hooks/useFatigue';
import { useTrackingRefresh } from '../hooks/useTracking';
import { DiaryScreen } from '../screens/driver/diary/DiaryScreen';
import { FatigueAlertFrame } from '../screens/driver/fatigue/FatigueAlertFrame';
import { HomeScreen } from '../screens/driver/home/HomeScreen';
import { InspectScreen } from '../screens/driver/inspection/InspectScreen';
import { DriverMoreScreen } from '../screens/driver/more/DriverMoreScreen';
import { RunSheetScreen } from '../screens/driver/runSheet/RunSheetScreen';
import { SCREEN_OPTIONS, Stack, Tabs } from './navigators';
import { accountScreens } from './screens/accountScreens';
import { commonScreens } from './screens/commonScreens';
import { deliveryScreens } from './screens/deliveryScreens';
import { diaryViewScreens } from './screens/diaryViewScreens';
import { driverDeliveryScreens } from './screens/driverDeliveryScreens';
import { driverDiaryScreens } from './screens/driverDiaryScreens';
import { driverInspectionScreens } from './screens/driverInspectionScreens';
import { driverNavigationScreens } from './screens/driverNavigationScreens';
import { reportScreens } from './screens/reportScreens';
import { TabBar } from './TabBar';

const renderTabBar = (props) => <TabBar variant="floating" {...props} />;

function DriverTabs() {
  useTrackingRefresh();
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: 'Home', tabBarIconName: 'home-outline' }}
      />
      <Tabs.Screen
        name="RunSheet"
        component={RunSheetScreen}
        options={{ title: 'Run-sheet', tabBarIconName: 'map-marker-path' }}
      />
      <Tabs.Screen
        name="Diary"
        component={DiaryScreen}
        options={{ title: 'Diary', tabBarIconName: 'timer-outline', isRaised: true }}
      />
      <Tabs.Screen
        name="Inspect"
        component={InspectScreen}
        options={{ title: 'Inspect', tabBarIconName: 'clipboard-check-outline' }}
      />
      <Tabs.Screen
        name="More"
        component={DriverMoreScreen}
        options={{ title: 'More', tabBarIconName: 'view-grid-outline' }}
      />
    </Tabs.Navigator>
  );
}

export function DriverNavigator() {
  return (
    <FatigueProvider>
      <FatigueAlertFrame>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={DriverTabs} />
          {driverInspectionScreens}
          {driverDiaryScreens}
          {diaryViewScreens}
          {driverDeliveryScreens}
          {driverNavigationScreens}
          {reportScreens}
          {deliveryScreens}
          {accountScreens}
          {commonScreens}
        </Stack.Navigator>
      </FatigueAlertFrame>
    </FatigueProvider>
  );
}

import { useUser } from '../context/AccountContext';
import { useAnnounceCriticalAlerts, useOpenAlertCount } from '../hooks/useAlerts';
import { useRefetchOnSignalLoss } from '../hooks/useRefetchOnSignalLoss';
import { AlertsScreen } from '../screens/manager/alerts/AlertsScreen';
import { LiveMapScreen } from '../screens/manager/map/LiveMapScreen';
import { ManagerMoreScreen } from '../screens/manager/more/ManagerMoreScreen';
import { ScheduleScreen } from '../screens/manager/schedule/ScheduleScreen';
import { TodayScreen } from '../screens/manager/today/TodayScreen';
import { SCREEN_OPTIONS, Stack, Tabs } from './navigators';
import { accountScreens } from './screens/accountScreens';
import { adminIntegrationScreens } from './screens/adminIntegrationScreens';
import { adminPayScreens } from './screens/adminPayScreens';
import { adminSettingsScreens } from './screens/adminSettingsScreens';
import { adminUserScreens } from './screens/adminUserScreens';
import { commonScreens } from './screens/commonScreens';
import { deliveryScreens } from './screens/deliveryScreens';
import { diaryViewScreens } from './screens/diaryViewScreens';
import { importScreens } from './screens/importScreens';
import { managerDefectScreens } from './screens/managerDefectScreens';
import { managerFatigueScreens } from './screens/managerFatigueScreens';
import { managerFleetScreens } from './screens/managerFleetScreens';
import { managerPayScreens } from './screens/managerPayScreens';
import { managerReadinessScreens } from './screens/managerReadinessScreens';
import { managerRunSheetScreens } from './screens/managerRunSheetScreens';
import { managerScheduleScreens } from './screens/managerScheduleScreens';
import { reportScreens } from './screens/reportScreens';
import { TabBar } from './TabBar';

const renderTabBar = (props) => <TabBar variant="docked" {...props} />;

function ManagerTabs() {
  const openAlertCount = useOpenAlertCount();
  useAnnounceCriticalAlerts();
  useRefetchOnSignalLoss();
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: 'Today', tabBarIconName: 'home-outline' }}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{ title: 'Schedule', tabBarIconName: 'calendar-blank-outline' }}
      />
      <Tabs.Screen
        name="LiveMap"
        component={LiveMapScreen}
        options={{ title: 'Live Map', tabBarIconName: 'map-marker-radius-outline', isRaised: true }}
      />
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          title: 'Alerts',
          tabBarIconName: 'bell-outline',
          tabBarBadge: openAlertCount || undefined,
        }}
      />
      <Tabs.Screen
        name="More"
        component={ManagerMoreScreen}
        options={{ title: 'More', tabBarIconName: 'view-grid-outline' }}
      />
    </Tabs.Navigator>
  );
}

export function ManagerNavigator() {
  const isAdmin = useUser().role === 'admin';
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={ManagerTabs} />
      {managerDefectScreens}
      {managerFleetScreens}
      {managerFatigueScreens}
      {diaryViewScreens}
      {managerScheduleScreens}
      {managerRunSheetScreens}
      {managerPayScreens}
      {managerReadinessScreens}
      {reportScreens}
      {deliveryScreens}
      {importScreens}
      {accountScreens}
      {commonScreens}
      {isAdmin ? (
        <>
          {adminSettingsScreens}
          {adminPayScreens}
          {adminIntegrationScreens}
          {adminUserScreens}
        </>
      ) : null}
    </Stack.Navigator>
  );
}

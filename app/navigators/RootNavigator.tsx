import { createStackNavigator } from '@react-navigation/stack';

import { AccountScreen } from '@/app/modals/AccountScreen';
import { ActivityLogScreen } from '@/app/modals/ActivityLogScreen';
import { AddCameraScreen } from '@/app/modals/AddCameraScreen';
import { AddOnvifDeviceScreen } from '@/app/modals/AddOnvifDeviceScreen';
import { AddRtspCameraScreen } from '@/app/modals/AddRtspCameraScreen';
import { AddSiteScreen } from '@/app/modals/AddSiteScreen';
import { AlertDetailScreen } from '@/app/modals/AlertDetailScreen';
import { AlertRuleScreen } from '@/app/modals/AlertRuleScreen';
import { AlertRulesScreen } from '@/app/modals/AlertRulesScreen';
import { ArmingExceptionScreen } from '@/app/modals/ArmingExceptionScreen';
import { ArmingScheduleScreen } from '@/app/modals/ArmingScheduleScreen';
import { ArmingWeekScreen } from '@/app/modals/ArmingWeekScreen';
import { CameraConnectionScreen } from '@/app/modals/CameraConnectionScreen';
import { CameraSettingsScreen } from '@/app/modals/CameraSettingsScreen';
import { CameraViewScreen } from '@/app/modals/CameraViewScreen';
import { ClipPlaybackScreen } from '@/app/modals/ClipPlaybackScreen';
import { DispatchListScreen } from '@/app/modals/DispatchListScreen';
import { DispatchStatusScreen } from '@/app/modals/DispatchStatusScreen';
import { EditSiteScreen } from '@/app/modals/EditSiteScreen';
import { EventListScreen } from '@/app/modals/EventListScreen';
import { ManageCamerasScreen } from '@/app/modals/ManageCamerasScreen';
import { PlanStatusScreen } from '@/app/modals/PlanStatusScreen';
import { SiteContactsScreen } from '@/app/modals/SiteContactsScreen';
import { StaffScreen } from '@/app/modals/StaffScreen';
import { CurrentSiteProvider } from '@/app/providers/CurrentSiteProvider';
import { SiteListScreen } from '@/app/tabs/SiteListScreen';
import type { RootStackParams } from '@/lib/navigation/params';

import { SiteTabs } from './SiteTabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootStackParams>();

/** The screens of a signed-in user. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SiteList" component={SiteListScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
      <Stack.Screen name="AddSite" component={AddSiteScreen} />
      <Stack.Screen name="PlanStatus" component={PlanStatusScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />

      {/* The screens of the selected site. */}
      <Stack.Group
        screenLayout={({ route, children }) => (
          <CurrentSiteProvider isPinned={route.name !== 'SiteTabs'}>{children}</CurrentSiteProvider>
        )}
      >
        <Stack.Screen name="SiteTabs" component={SiteTabs} />
        <Stack.Screen name="AddCamera" component={AddCameraScreen} />
        <Stack.Screen name="AddOnvifDevice" component={AddOnvifDeviceScreen} />
        <Stack.Screen name="AddRtspCamera" component={AddRtspCameraScreen} />
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
        <Stack.Screen name="AlertRule" component={AlertRuleScreen} />
        <Stack.Screen name="AlertRules" component={AlertRulesScreen} />
        <Stack.Screen name="ArmingException" component={ArmingExceptionScreen} />
        <Stack.Screen name="ArmingSchedule" component={ArmingScheduleScreen} />
        <Stack.Screen name="ArmingWeek" component={ArmingWeekScreen} />
        <Stack.Screen name="CameraConnection" component={CameraConnectionScreen} />
        <Stack.Screen name="CameraSettings" component={CameraSettingsScreen} />
        <Stack.Screen name="CameraView" component={CameraViewScreen} />
        <Stack.Screen name="ClipPlayback" component={ClipPlaybackScreen} />
        <Stack.Screen name="DispatchList" component={DispatchListScreen} />
        <Stack.Screen name="DispatchStatus" component={DispatchStatusScreen} />
        <Stack.Screen name="EditSite" component={EditSiteScreen} />
        <Stack.Screen name="EventList" component={EventListScreen} />
        <Stack.Screen name="ManageCameras" component={ManageCamerasScreen} />
        <Stack.Screen name="SiteContacts" component={SiteContactsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

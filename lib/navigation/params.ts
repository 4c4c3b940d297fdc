import type { NavigatorScreenParams } from '@react-navigation/native';

import type { EventFilter } from '@/lib/alerts/event-filter';
import type { ArmingException } from '@/lib/api/types';
import type { DiscoveredDevice } from '@/lib/cameras/devices';

export type PublicStackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type SiteTabParams = {
  Alerts: undefined;
  Cameras: undefined;
  Search: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** Screens of one site take no `siteId`: they read the selected site with `useCurrentSite`. */
export type RootStackParams = {
  Account: undefined;
  ActivityLog: undefined;
  AddCamera: undefined;
  /** Without `device`, the screen asks for its address. */
  AddOnvifDevice: { device?: DiscoveredDevice };
  AddRtspCamera: undefined;
  AddSite: undefined;
  AlertDetail: { eventId: string };
  AlertRule: { cameraId: string };
  AlertRules: undefined;
  /** Without `exception`, the screen adds one. */
  ArmingException: { exception?: ArmingException };
  ArmingSchedule: undefined;
  ArmingWeek: undefined;
  CameraConnection: { cameraId: string };
  CameraSettings: { cameraId: string };
  /** `at` opens the recording at that time instead of live video. */
  CameraView: { cameraId: string; at?: string };
  /** With `isFullScreenOnly`, leaving full screen goes back. */
  ClipPlayback: { eventId: string; at?: string; isFullScreenOnly?: boolean };
  DispatchList: undefined;
  DispatchStatus: { dispatchId: string };
  EditSite: undefined;
  EventList: { title: string; subtitle?: string; filter: EventFilter };
  ManageCameras: undefined;
  PlanStatus: undefined;
  SiteContacts: undefined;
  SiteList: undefined;
  SiteTabs: NavigatorScreenParams<SiteTabParams> | undefined;
  Staff: undefined;
};

export type RootRoute = {
  [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] };
}[keyof RootStackParams];

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()`. */
    interface RootParamList extends RootStackParams {}
  }
}

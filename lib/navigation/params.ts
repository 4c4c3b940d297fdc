import type { NavigatorScreenParams } from '@react-navigation/native';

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
  AddSite: undefined;
  EditSite: undefined;
  SiteList: undefined;
  SiteTabs: NavigatorScreenParams<SiteTabParams> | undefined;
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

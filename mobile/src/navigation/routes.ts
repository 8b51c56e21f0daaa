import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { StatsSegment } from "../domain/stats";
import type { AlbumFlowParamList, AlbumStackParamList } from "./albumRoutes";
import type { AttackFlowParamList } from "./attackRoutes";
import type { PlanFlowParamList, PlanStackParamList } from "./planRoutes";
import type { RemindersFlowParamList, RemindersStackParamList } from "./remindersRoutes";

export type * from "./albumRoutes";
export type * from "./attackRoutes";
export type * from "./planRoutes";
export type * from "./remindersRoutes";

export type AuthStackParamList = {
  SignIn: undefined;
  CreateAccount: { email?: string; password?: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type FocusStackParamList = {
  /** `taskId` links the next session: null to no task, undefined to the proposed one. */
  Focus: { taskId?: string | null } | undefined;
  Stats: { segment: StatsSegment } | undefined;
  Insights: undefined;
};

export type MeStackParamList = {
  Me: undefined;
  Notifications: undefined;
  ChangePassword: undefined;
};

export type TabParamList = {
  FocusTab: NavigatorScreenParams<FocusStackParamList> | undefined;
  PlanTab: NavigatorScreenParams<PlanStackParamList> | undefined;
  AlbumTab: NavigatorScreenParams<AlbumStackParamList> | undefined;
  RemindersTab: NavigatorScreenParams<RemindersStackParamList> | undefined;
  MeTab: NavigatorScreenParams<MeStackParamList> | undefined;
};

/** `Tabs`, and the full-screen flows that cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlbumFlowParamList &
  AttackFlowParamList &
  PlanFlowParamList &
  RemindersFlowParamList;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The props of a screen in a tab's stack, which can also navigate to other tabs and to flows. */
export type TabScreenProps<
  StackParamList extends Record<string, object | undefined>,
  Name extends keyof StackParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<StackParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<"Tabs">>
>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type SourceType = 'image' | 'file' | 'text';

export type TabRoutes = {
  Home: undefined;
  Account: undefined;
  Settings: undefined;
};

/**
 * `resume` is a start that a question interrupted, and `addTo` the project that it adds to. The screen that asks ends
 * with `popTo('Start', { resume }, { merge: true })`.
 */
type Resumable = { resume?: SourceType; addTo?: string } | undefined;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `incomingUrl` is a file that another app has opened with this one. */
  Start: (Resumable & { incomingUrl?: string }) | undefined;
  SignIn: Resumable;
  /** With a project it changes that project's hoop; without, the default machine. */
  Machine: { resume?: SourceType; projectId?: string } | undefined;
  /** With `projectId` it rewords that project's draft, and with `addTo` it makes a new draft in that project. */
  TextEntry: { projectId?: string; addTo?: string } | undefined;
  Prepare: { projectId: string };
  Editor: { projectId: string };
  Export: { projectId: string };
  MySpools: undefined;
  Shop: undefined;
  Notices: undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

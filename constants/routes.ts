import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type SourceType = 'image' | 'file' | 'text';

export type TabRoutes = {
  Home: undefined;
  Account: undefined;
  Settings: undefined;
};

/** A start that a question interrupted. The screen that asks ends with `popTo('Start', { resume })`. */
type Resumable = { resume?: SourceType } | undefined;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Start: Resumable;
  SignIn: Resumable;
  /** With a project it changes that project's hoop; without, the default machine. */
  Machine: { resume?: SourceType; projectId?: string } | undefined;
  TextEntry: { projectId?: string } | undefined;
  Prepare: { projectId: string };
  Editor: { projectId: string };
  Export: { projectId: string };
  Shop: undefined;
  Notices: undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ArticleId } from '../content/guide';

export type TabRoutes = {
  Record: undefined;
  Summary: undefined;
  Letter: undefined;
  Guide: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EventList: undefined;
  /** Without `eventId` the form adds an event. With `isClosing` it asks for an open event's end. */
  EventForm: { eventId?: string; isClosing?: true };
  Article: { articleId: ArticleId };
  Settings: undefined;
  Report: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

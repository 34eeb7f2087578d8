// The parameter types of the tab and stack routes.

import type { Photo, Post } from '@hereabouts/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InitialPlace } from '../hooks/follows/usePlaceForm';

export type TabRoutes = {
  Feed: undefined;
  /** With `postId`, the map opens on that post. */
  Map: { postId?: string } | undefined;
  Pulse: undefined;
  City: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  LaterPosts: undefined;
  PlaceSearch: undefined;
  ChooseOnMap: undefined;
  SignIn: undefined;
  PostDetail: { postId: string };
  PrivateUpdate: { post: Post };
  Sightings: { post: Post };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  Compose: undefined;
  EditPost: { postId: string };
  /** With `answerId`, the thread scrolls to that answer. */
  PulseThread: { questionId: string; answerId?: string };
  Ask: undefined;
  Following: undefined;
  FollowPlace: InitialPlace | undefined;
  FollowPerson: undefined;
  Notifications: undefined;
  Settings: undefined;
  EditHandle: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Guidelines: undefined;
  Privacy: undefined;
  About: undefined;
  ModerationQueue: undefined;
  AccountReview: { userId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type
   -- React Navigation types useNavigation() through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

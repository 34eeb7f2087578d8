// The interfaces of the device adapters. The entry point passes an
// implementation to <App>; the native one is in src/native.

import type {
  Acknowledgement,
  ClientEventName,
  ClientEvents,
  DevicePlatform,
  NotificationTarget,
  Position,
  ServerEventPayloads,
} from '@hereabouts/shared';
import type { ComponentType, Ref } from 'react';
import type NativeMapView from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolygonProps,
  MapViewProps,
} from 'react-native-maps';

export const POSITION_TIMEOUT_MS = 10_000;

export interface PositionFix {
  position: Position;
  accuracyM: number;
  timestampMs: number;
  /** True on Android if a mock location app supplied the fix. */
  isMocked: boolean;
  /** True if a read with precise permission timed out with only this coarse fix. */
  isSignalWeak?: boolean;
}

/** `blocked`: only the system settings can grant the permission. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable' | 'timeout';

export class LocationError extends Error {
  readonly failure: LocationFailure;

  constructor(failure: LocationFailure) {
    super(`Reading the device position failed: ${failure}`);
    this.failure = failure;
  }
}

/**
 * Both reads resolve with a fix or reject with a LocationError, at the latest
 * POSITION_TIMEOUT_MS after any prompt. A fix that is accurate enough to vote
 * with is at most MAX_POSITION_AGE_MS old.
 */
export interface LocationService {
  /** Prompts for the while-in-use permission if it is undecided. */
  requestPosition: () => Promise<PositionFix>;
  /** Reads without a prompt. Call it only after requestPosition has run once. */
  getPosition: () => Promise<PositionFix>;
  /** Returns the function that stops the watch. */
  watchPosition: (
    onFix: (fix: PositionFix) => void,
    onError: (error: LocationError) => void
  ) => () => void;
}

export type MapHandle = Pick<NativeMapView, 'animateToRegion'>;

/** The react-native-maps components, narrowed to the props that the app uses. */
export interface MapPrimitives {
  MapView: ComponentType<
    Pick<
      MapViewProps,
      | 'children'
      | 'style'
      | 'testID'
      | 'initialRegion'
      | 'customMapStyle'
      | 'mapPadding'
      | 'scrollEnabled'
      | 'zoomEnabled'
      | 'rotateEnabled'
      | 'pitchEnabled'
      | 'toolbarEnabled'
      | 'moveOnMarkerPress'
      | 'onMapReady'
      | 'onPress'
      | 'onRegionChangeComplete'
    > & { ref?: Ref<MapHandle> }
  >;
  Marker: ComponentType<
    Pick<
      MapMarkerProps,
      | 'children'
      | 'testID'
      | 'coordinate'
      | 'anchor'
      | 'zIndex'
      | 'draggable'
      | 'tappable'
      | 'tracksViewChanges'
      | 'accessibilityLabel'
      | 'accessibilityRole'
      | 'onPress'
      | 'onDragEnd'
    >
  >;
  Circle: ComponentType<
    Pick<
      MapCircleProps,
      | 'testID'
      | 'center'
      | 'radius'
      | 'fillColor'
      | 'strokeColor'
      | 'strokeWidth'
      | 'zIndex'
    >
  >;
  Polygon: ComponentType<
    Pick<
      MapPolygonProps,
      | 'testID'
      | 'coordinates'
      | 'fillColor'
      | 'strokeColor'
      | 'strokeWidth'
      | 'tappable'
      | 'onPress'
    >
  >;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface PhotoService {
  pickPhotos: (
    source: PhotoSource,
    maxCount: number
  ) => Promise<PhotoPickResult>;
  /**
   * Re-encodes a picked photo or an HTTP URL to a JPEG of at most
   * MAX_PHOTO_EDGE_PX without metadata. The returned URI survives a restart,
   * until deletePhoto is called with it.
   */
  importPhoto: (sourceUri: string) => Promise<string>;
  deletePhoto: (uri: string) => Promise<void>;
  /** Appends an imported photo as the `photo` part of a multipart body. */
  appendPhotoPart: (formData: FormData, uri: string) => Promise<void>;
}

export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The navigation target of a pressed notification. */
export interface PressTarget {
  target_type: NotificationTarget['target_type'] | 'notification_list';
  target_id: string;
  answer_id?: string | null;
}

export interface LocalNotification extends PressTarget {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Replaces the notification with this id without a sound. */
  isSilent?: boolean;
}

export interface NotificationService {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  clearNotifications: () => Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses: (listener: (target: PressTarget) => void) => () => void;
}

export interface TokenStorage {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

export interface SocketEventPayloads extends ServerEventPayloads {
  connect: undefined;
  disconnect: string;
  connect_error: Error;
}

/** The part of socket.io-client's Socket that the app uses. */
export interface RealtimeSocket {
  readonly connected: boolean;
  /** False once Socket.IO has stopped reconnecting automatically. */
  readonly active: boolean;
  connect(): void;
  disconnect(): void;
  on<Name extends keyof SocketEventPayloads>(
    name: Name,
    listener: (payload: SocketEventPayloads[Name]) => void
  ): void;
  off<Name extends keyof SocketEventPayloads>(
    name: Name,
    listener: (payload: SocketEventPayloads[Name]) => void
  ): void;
  emitWithAck<Name extends ClientEventName>(
    name: Name,
    request: ClientEvents[Name]['request']
  ): Promise<Acknowledgement<ClientEvents[Name]['response']>>;
}

export interface DeviceServices {
  platform: DevicePlatform;
  /** Absolute, without a trailing slash. */
  apiBaseUrl: string;
  /** The URL prefixes of the links that open the app. */
  linkPrefixes: string[];
  location: LocationService;
  map: MapPrimitives;
  photos: PhotoService;
  /** Opens on mount and closes on unmount. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: NotificationService;
  tokenStorage: TokenStorage;
  /** Stores the tokens of signed-out sessions that the server has not revoked yet. */
  signOutQueueStorage: TokenStorage;
  /** Reports whether the server is reachable. Returns the unsubscribe function. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Returns a socket that is not yet connected. */
  createSocket: (token: string | null) => RealtimeSocket;
  /** Also resolves when the user dismisses the share sheet. */
  shareText: (text: string) => Promise<void>;
  openDirections: (destination: Position) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
}

import {
  pushDataSchema,
  type DevicePlatform,
} from '@arengo/contract/notifications';
import type { z } from 'zod';

/** `askable` means that the system would still show its question. */
export type PermissionState = 'granted' | 'askable' | 'denied';

/** A reminder that the phone scheduled has no id, since its notice did not exist yet. */
export const messageDataSchema = pushDataSchema.partial({ id: true });
export type MessageData = z.infer<typeof messageDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: MessageData;
}

export interface ScheduledMessage extends PushMessage {
  /** By the phone's clock. */
  at: number;
}

export interface DeviceToken {
  token: string;
  platform: DevicePlatform;
}

/** Each `on…` returns how to stop listening. */
export interface PushService {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** Missing where an app can't open them. */
  openSystemSettings?(): Promise<void>;

  /** Null where nothing can push to this build or device. It may wait long for a network. */
  register(): Promise<DeviceToken | null>;
  onTokenChange(handler: () => void): () => void;

  /** A message that comes while the app is open, which the system does not show. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Starts with the tap that launched the app, if one did. */
  onTap(handler: (message: PushMessage) => void): () => void;

  show(message: PushMessage): Promise<void>;
  /** Replaces the schedule. One whose time has passed is not added, but stays if the system is late with it. */
  schedule(messages: ScheduledMessage[]): Promise<void>;
  /** Gives up the token, and removes all that is scheduled or on show. */
  reset(): Promise<void>;
}

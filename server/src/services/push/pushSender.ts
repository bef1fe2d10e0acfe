import type { NotificationTarget, PushDevice } from '@marketplace/contract/notifications';

export interface PushPayload {
  devices: PushDevice[];
  /** In the reader's language. */
  text: string;
  /** A push replaces the one before it in its group: APNs' collapse id, Android's tag. */
  group: string;
  /** The app opens this when the push is tapped. */
  data: NotificationTarget;
}

export interface PushSender {
  send: (userId: string, payload: PushPayload) => Promise<void>;
}

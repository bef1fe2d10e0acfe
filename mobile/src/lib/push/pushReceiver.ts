import type { NotificationTarget, PushDevice } from '@marketplace/contract/notifications';

/** `unavailable` is a browser; `denied` can only be undone in the system's settings. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface Received {
  target: NotificationTarget;
  /** False for a push that arrived while the app was open. */
  tapped: boolean;
}

/** This device's side of pushes. Each `on…` returns the function that unsubscribes. */
export interface PushReceiver {
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<void>;
  /** Nothing without permission. */
  token: () => Promise<PushDevice | undefined>;
  onTokenChange: (listener: (device: PushDevice) => void) => () => void;
  onReceive: (handler: (push: Received) => void) => () => void;
  /** Voids the token and clears the pushes on show, so that the next person sees none of them. */
  forget: () => Promise<void>;
}

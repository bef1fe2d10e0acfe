import type { PushReceiver } from './pushReceiver';

const never = () => (): void => undefined;

/** A browser gets no pushes. Its list and badge follow the socket. */
export const pushReceiver: PushReceiver = {
  permission: () => Promise.resolve('unavailable'),
  askPermission: () => Promise.resolve(),
  token: () => Promise.resolve(undefined),
  onTokenChange: never,
  onReceive: never,
  forget: () => Promise.resolve(),
};

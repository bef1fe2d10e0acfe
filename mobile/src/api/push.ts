import { notificationRoutes, type PushDevice } from '@marketplace/contract/notifications';
import { observable, useObservable } from '../lib/observable';
import { onComeback } from '../lib/online';
import type { PushPermission, PushReceiver } from '../lib/push/pushReceiver';
import { pushReceiver } from '../lib/push/receiver';
import { call } from './client';

export interface PushGateway extends Pick<PushReceiver, 'onReceive'> {
  /** Has the server push to this token for as long as the session lasts. */
  register: (token: PushDevice) => Promise<unknown>;
}

export const pushGateway: PushGateway = {
  register: (body) => call(notificationRoutes.registerPushDevice, { body }),
  onReceive: pushReceiver.onReceive,
};

const permission = observable<PushPermission | undefined>(undefined);

export function usePushPermission(): PushPermission | undefined {
  return useObservable(permission);
}

export async function askPushPermission(): Promise<void> {
  await pushReceiver.askPermission();
  permission.set(await pushReceiver.permission());
}

/** Keeps the server's copy of this device's token current. The returned function voids the token. */
export function keepPushRegistered(): () => void {
  let registered: string | undefined;
  let stopped = false;

  async function register(device: PushDevice | undefined): Promise<void> {
    if (stopped || !device || device.token === registered) return;
    registered = device.token;
    await pushGateway.register(device).catch(() => (registered = undefined));
  }

  // The list fills without pushes, so a failure only waits for the next occasion.
  function check(): void {
    pushReceiver.permission().then(permission.set, () => undefined);
    pushReceiver.token().then(register, () => undefined);
  }

  const subscriptions = [
    pushReceiver.onTokenChange((device) => void register(device)),
    permission.subscribe((now) => now === 'granted' && check()),
    onComeback(check),
  ];
  check();

  return () => {
    stopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    // After signing out offline, the server goes on pushing until it hears of that.
    void pushReceiver.forget();
  };
}

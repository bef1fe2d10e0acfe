import type { Logger } from 'pino';
import type { PushSender } from './pushSender';

/** Reaches no device. It logs each push, without its words or tokens, which are private. */
export function localPush(log: Logger): PushSender {
  return {
    send(userId, { devices, group, data }) {
      log.info({ userId, devices: devices.length, group, ...data }, 'push');
      return Promise.resolve();
    },
  };
}

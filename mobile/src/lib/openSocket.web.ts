import { bearerProtocol } from '@marketplace/contract/socket';

export function openSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [bearerProtocol, token]);
}

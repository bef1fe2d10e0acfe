// React Native's WebSocket takes headers, which the DOM's type does not know.
type PhoneWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): WebSocket {
  return new (WebSocket as PhoneWebSocket)(url, undefined, {
    headers: { authorization: `Bearer ${token}` },
  });
}

import type { ServerGateway, SocketConnection, SocketListeners } from "../server-gateway";

function openSocket(url: string, listeners: SocketListeners): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  // A close event follows every error event, so only that one is reported.
  socket.onerror = () => undefined;
  socket.onclose = (event) => listeners.onClose(event.code);
  return {
    send: (data) => socket.send(data),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}

export function createServerGateway(baseUrl: string): ServerGateway {
  return { baseUrl, fetch: (request) => fetch(request), openSocket };
}

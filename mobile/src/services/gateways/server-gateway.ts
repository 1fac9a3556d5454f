export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the connection fails to open (`code` is then 1006). */
  onClose(code: number): void;
}

export interface SocketConnection {
  /** Valid between `onOpen` and `onClose`. */
  send(data: string): void;
  /** No listener is called after this, not even `onClose`. */
  close(): void;
}

export interface ServerGateway {
  /** The API's base URL, with no trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  /** `url` is absolute, with the scheme `ws` or `wss`. */
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
}

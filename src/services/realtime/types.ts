export type Unsubscribe = () => void;

export type ServerEvent =
  | 'truck:status'
  | 'truck:positions'
  | 'ticket:changed'
  | 'request:changed'
  | 'assignment:changed'
  | 'broadcast:new'
  | 'broadcast:read'
  | 'notification:new';

export interface Realtime {
  /** Connects as the session `token`, and keeps reconnecting until `disconnect`. */
  connect(token: string): void;
  disconnect(): void;
  isConnected(): boolean;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Receives the project's events, across reconnections, until the result is called. */
  joinProject(projectId: string): Unsubscribe;
  onEvent<Payload>(event: ServerEvent, listener: (payload: Payload) => void): Unsubscribe;
  /** Emits `event` and returns the acknowledged data. Throws ApiError or NetworkError. */
  sendRequest<Data>(event: 'ping', body: unknown): Promise<Data>;
}

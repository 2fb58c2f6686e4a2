export interface ConnectivityService {
  /** The system's opinion. Only a request proves that the relay is reachable. */
  isConnected: () => Promise<boolean>;
  /** Returns a function that removes the listener. */
  onChange: (listener: (isConnected: boolean) => void) => () => void;
}

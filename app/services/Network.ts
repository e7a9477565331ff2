export interface Network {
  /** False only when the system reports no connection. An unknown state counts as online. */
  isOnline: () => Promise<boolean>;
}

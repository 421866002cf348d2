export interface LinkSource {
  /** Reports each URL that opens the app, including one that launched it. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}

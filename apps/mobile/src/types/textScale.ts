export interface TextScaleSource {
  /** The person's text size setting, where 1 is the default size. */
  get: () => number;
  subscribe: (listener: () => void) => () => void;
}

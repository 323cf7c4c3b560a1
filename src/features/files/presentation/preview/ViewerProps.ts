export type ViewerFailure = 'password' | 'damaged';

export interface ViewerProps {
  /** A file on this device. */
  uri: string;
  /** Read by screen readers. */
  label: string;
  onFailure: (failure: ViewerFailure) => void;
}

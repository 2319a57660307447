/** Keeps the process running while the phone is locked. Neither method throws. */
export interface BackgroundRuntime {
  /** Call from the foreground. */
  start(): void;
  stop(): void;
}

export type WalkNotice = 'running' | 'paused';

/** The "walk still running" notice, in the interface language. Neither method throws. */
export interface Notifier {
  /** Replaces the current notice. Call after `BackgroundRuntime.start`. */
  showNotice(notice: WalkNotice): void;
  hideNotice(): void;
}

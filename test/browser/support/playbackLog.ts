import type { Page } from '@playwright/test';

interface PlaybackEntry {
  /** The asset's file name, without its hash and extension. */
  name: string;
  /** Media time that the browser has decoded and played. */
  playedSeconds: number;
  hasEnded: boolean;
}

/** Observes the browser's audio elements. Call before the app is launched. */
export async function recordPlayback(page: Page) {
  await page.addInitScript(() => {
    const entries: PlaybackEntry[] = [];
    Object.assign(window, { playbackEntries: entries });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const name = decodeURIComponent(this.src).match(/([\w-]+)(\.\w+)?\.m4a/)[1];
      const entry = { name, playedSeconds: 0, hasEnded: false };
      entries.push(entry);
      // expo-audio releases a finished clip before its `ended` event.
      this.addEventListener('timeupdate', () => {
        entry.playedSeconds = Math.max(entry.playedSeconds, this.currentTime);
        entry.hasEnded ||= this.ended;
      });
      return play.call(this);
    };
  });
  return () => page.evaluate<PlaybackEntry[]>('playbackEntries');
}

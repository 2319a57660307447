import type { Playlist } from '../content/playlists';

export interface MusicLauncher {
  /** Resolves to false when the phone is offline or neither link opens. */
  openPlaylist(playlist: Playlist): Promise<boolean>;
}

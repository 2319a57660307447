import type { Playlist } from '../../src/content/playlists';
import type { Clock } from '../../src/services/clock';
import type { HapticKind, Haptics } from '../../src/services/haptics';
import type { MusicLauncher } from '../../src/services/musicLauncher';
import type { StatisticsClient, WalkStatistics } from '../../src/services/statistics';

export interface FakeHaptics extends Haptics {
  readonly played: { kind: HapticKind; monotonicMs: number }[];
}

export function createFakeHaptics(clock: Clock): FakeHaptics {
  const played: FakeHaptics['played'] = [];
  return {
    played,
    playHaptic: (kind) => void played.push({ kind, monotonicMs: clock.getMonotonicMs() }),
  };
}

export interface FakeMusicLauncher extends MusicLauncher {
  isOffline: boolean;
  readonly openedPlaylists: Playlist[];
}

export function createFakeMusicLauncher(): FakeMusicLauncher {
  const launcher: FakeMusicLauncher = {
    isOffline: false,
    openedPlaylists: [],
    async openPlaylist(playlist) {
      if (!launcher.isOffline) launcher.openedPlaylists.push(playlist);
      return !launcher.isOffline;
    },
  };
  return launcher;
}

export interface FakeStatisticsClient extends StatisticsClient {
  readonly posts: WalkStatistics[];
}

export function createFakeStatisticsClient(): FakeStatisticsClient {
  const posts: WalkStatistics[] = [];
  return { posts, postStatistics: async (statistics) => void posts.push(statistics) };
}

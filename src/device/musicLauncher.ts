import type { MusicLauncher } from '../services/musicLauncher';

interface MusicLauncherDependencies {
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<unknown>;
  /** The subset of expo-network's `NetworkState` that the launcher reads. */
  getNetworkState(): Promise<{ type?: string; isConnected?: boolean }>;
}

export function createMusicLauncher({
  openUrl,
  getNetworkState,
}: MusicLauncherDependencies): MusicLauncher {
  /** Android reports `isConnected: false` for an `UNKNOWN` network, which may well be online. */
  function isOffline(): Promise<boolean> {
    return getNetworkState().then(
      ({ type, isConnected }) => isConnected === false && type !== 'UNKNOWN',
      () => false,
    );
  }

  function tryOpenUrl(url: string): Promise<boolean> {
    return openUrl(url).then(
      () => true,
      () => false,
    );
  }

  return {
    async openPlaylist({ musicUri, webUrl }) {
      // `openUrl` succeeds in airplane mode, so it cannot detect that the phone is offline.
      if (await isOffline()) return false;
      return (await tryOpenUrl(musicUri)) || tryOpenUrl(webUrl);
    },
  };
}

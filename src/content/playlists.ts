const SPOTIFY_IDS = {
  piano: '37i9dQZF1DX4sWSpwq3LiO',
  nature: '37i9dQZF1DX4PP3DA4J0N8',
  ambient: '37i9dQZF1DX3Ogo9pFvBkY',
  guitar: '37i9dQZF1DX0jgyAiPl8Af',
  meditation: '37i9dQZF1DWZqd5JICZI0u',
} as const;

export type PlaylistId = keyof typeof SPOTIFY_IDS;
export const PLAYLIST_IDS = Object.keys(SPOTIFY_IDS) as PlaylistId[];

/** The title is translated, so it is an interface string keyed by `id`. */
export interface Playlist {
  id: PlaylistId;
  musicUri: string;
  webUrl: string;
}

export function getPlaylist(id: PlaylistId): Playlist {
  return {
    id,
    musicUri: `spotify:playlist:${SPOTIFY_IDS[id]}`,
    webUrl: `https://open.spotify.com/playlist/${SPOTIFY_IDS[id]}`,
  };
}

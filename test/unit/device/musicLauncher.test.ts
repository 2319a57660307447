import { getPlaylist } from '../../../src/content/playlists';
import { createMusicLauncher } from '../../../src/device/musicLauncher';

const PLAYLIST = getPlaylist('piano');

async function openPlaylist({
  handledUrls = [PLAYLIST.musicUri, PLAYLIST.webUrl],
  getNetworkState = async () => ({ type: 'WIFI', isConnected: true }),
} = {}) {
  const openedUrls = [];
  async function openUrl(url) {
    if (!handledUrls.includes(url)) throw new Error(`Unable to open URL: ${url}`);
    openedUrls.push(url);
  }
  const isOpened = await createMusicLauncher({ openUrl, getNetworkState }).openPlaylist(PLAYLIST);
  return { isOpened, openedUrls };
}

it('opens the music app alone when it is installed', async () => {
  expect(await openPlaylist()).toEqual({ isOpened: true, openedUrls: [PLAYLIST.musicUri] });
});

it('opens the web player without the music app', async () => {
  const handledUrls = [PLAYLIST.webUrl];
  expect(await openPlaylist({ handledUrls })).toEqual({ isOpened: true, openedUrls: handledUrls });
});

it('fails when neither link opens', async () => {
  expect((await openPlaylist({ handledUrls: [] })).isOpened).toBe(false);
});

it('opens nothing in airplane mode', async () => {
  const getNetworkState = async () => ({ type: 'NONE', isConnected: false });
  expect(await openPlaylist({ getNetworkState })).toEqual({ isOpened: false, openedUrls: [] });
});

it.each([
  ['is of an unknown type', async () => ({ type: 'UNKNOWN', isConnected: false })],
  ['is empty', async () => ({})],
  ['cannot be read', () => Promise.reject(new Error('native failure'))],
])('assumes a connection when the network state %s', async (_description, getNetworkState) => {
  expect((await openPlaylist({ getNetworkState })).isOpened).toBe(true);
});

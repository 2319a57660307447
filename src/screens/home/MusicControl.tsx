import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { getPlaylist } from '../../content/playlists';
import { space } from '../../theme/tokens';
import { MusicSheet } from './MusicSheet';

/** Above this font scale the playlist name needs more than half of the row. */
const MAX_CENTERED_FONT_SCALE = 1.2;

/** The music button, centred above Start, and the playlist name to its right. */
export function MusicControl() {
  const { t } = useTranslation(['home', 'sound']);
  const { services, toasts } = useApplication();
  const playlistId = useSettings((values) => values.playlistId);
  const backgroundSound = useSettings((values) => values.backgroundSound);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isButtonCentered = useWindowDimensions().fontScale <= MAX_CENTERED_FONT_SCALE;
  const isShortScreen = useIsShortScreen();
  const playlistName = t(`playlists.${playlistId}`);
  const soundCaption =
    backgroundSound &&
    t('music.backgroundSound', { name: t(`sound:background.names.${backgroundSound}`) });
  const selection = soundCaption ? `${playlistName}, ${soundCaption}` : playlistName;

  async function openMusic(): Promise<void> {
    const isOpened = await services.musicLauncher.openPlaylist(getPlaylist(playlistId));
    if (!isOpened) toasts.showToast('musicUnavailable');
  }

  return (
    <View style={styles.row}>
      {isButtonCentered && <View style={styles.side} />}
      <IconButton
        icon={Music}
        isOutlined
        label={t('music.open', { playlist: playlistName })}
        onPress={() => void openMusic()}
      />
      <View style={isButtonCentered ? styles.side : styles.shrink}>
        <Touchable
          aria-label={t('music.change', { selection })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.selection}
        >
          <View style={styles.shrink}>
            <AppText variant={isShortScreen ? 'footnote' : 'caption'} color="textSecondary">
              {playlistName}
            </AppText>
            {soundCaption && (
              <AppText variant="footnote" color="accent">
                {soundCaption}
              </AppText>
            )}
          </View>
          <Icon icon={ChevronDown} color="textSecondary" size={14} />
        </Touchable>
      </View>
      <MusicSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.sm,
  },
  side: { flex: 1 },
  shrink: { flexShrink: 1 },
  selection: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 6 },
});

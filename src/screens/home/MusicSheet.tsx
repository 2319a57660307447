import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Flower from 'lucide-react-native/icons/flower';
import Guitar from 'lucide-react-native/icons/guitar';
import Piano from 'lucide-react-native/icons/piano';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { IconTile } from '../../components/IconTile';
import { SelectableRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { PLAYLIST_IDS, type PlaylistId } from '../../content/playlists';
import type { SceneName } from '../../theme/scenes';
import { BackgroundSoundList } from '../sound/BackgroundSoundList';

const PLAYLIST_TILES: Record<PlaylistId, { icon: LucideIcon; scene: SceneName }> = {
  piano: { icon: Piano, scene: 'settling' },
  nature: { icon: Trees, scene: 'feet' },
  ambient: { icon: AudioWaveform, scene: 'breathSteps' },
  guitar: { icon: Guitar, scene: 'body' },
  meditation: { icon: Flower, scene: 'soundSight' },
};

export function MusicSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation(['home', 'sound']);
  const { settings } = useApplication();
  const selectedId = useSettings((values) => values.playlistId);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('music.sheetTitle')}
      subtitle={t('music.sheetSubtitle')}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('music.playlistLabel')}>
        {PLAYLIST_IDS.map((playlistId) => (
          <SelectableRow
            key={playlistId}
            label={t(`playlists.${playlistId}`)}
            leading={<IconTile {...PLAYLIST_TILES[playlistId]} />}
            isSelected={playlistId === selectedId}
            onPress={() => settings.updateSettings({ playlistId })}
          />
        ))}
      </View>
      <SectionHeading>{t('sound:background.title')}</SectionHeading>
      <BackgroundSoundList />
    </Sheet>
  );
}

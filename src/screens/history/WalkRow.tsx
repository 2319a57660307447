import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Row } from '../../components/Rows';
import { formatDuration, formatSpokenDuration } from '../../i18n/formats';
import type { Walk } from '../../model/walk';
import { space } from '../../theme/tokens';
import { MOOD_SYMBOLS } from '../report/moodSymbols';
import { RouteThumbnail } from './RouteThumbnail';
import { SwipeToDelete } from './SwipeToDelete';

interface WalkRowProps {
  walk: Walk;
  startLabel: string;
  isUnsaved: boolean;
  isRevealed: boolean;
  onRevealChange(walkId: string, isRevealed: boolean): void;
  onDelete(walk: Walk): void;
}

export const WalkRow = memo(function WalkRow(props: WalkRowProps) {
  const { walk, startLabel, isUnsaved, isRevealed, onRevealChange, onDelete } = props;
  const { t } = useTranslation(['history', 'report']);
  const { id, plannedMinutes, phaseClockMs, mood } = walk;
  const length =
    plannedMinutes === null ? t('openWalk') : t('plannedWalk', { minutes: plannedMinutes });
  const remarks = [walk.status === 'abandoned' && t('interrupted'), isUnsaved && t('unsaved')];
  const spokenMood =
    mood !== null && t('mood', { mood: t(`report:moods.${MOOD_SYMBOLS[mood].name}`) });
  const spokenParts = [
    startLabel,
    length,
    formatSpokenDuration(phaseClockMs),
    ...remarks,
    spokenMood,
  ];

  function openReport(): void {
    // A press on a swiped row only slides it back.
    if (!isRevealed) router.navigate(`/report/${id}`);
  }

  return (
    <SwipeToDelete
      isRevealed={isRevealed}
      onRevealChange={(value) => onRevealChange(id, value)}
      onDelete={() => onDelete(walk)}
    >
      <View style={layoutStyles.column}>
        <Row
          label={startLabel}
          caption={[length, formatDuration(phaseClockMs), ...remarks].filter(Boolean).join(' · ')}
          aria-label={spokenParts.filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('report:deleteWalk') }]}
          onAccessibilityAction={() => onDelete(walk)}
          onPress={openReport}
          leading={<RouteThumbnail path={walk.routeThumbnail} />}
          trailing={
            <View style={styles.trailing}>
              {mood !== null && <Icon icon={MOOD_SYMBOLS[mood].icon} color="textSecondary" />}
              <Icon icon={ChevronRight} color="textSecondary" size={18} />
            </View>
          }
          style={styles.row}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginLeft: -space.sm },
});

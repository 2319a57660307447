import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '../../application/applicationContext';
import { GradientBackground } from '../../components/GradientBackground';
import { layoutStyles } from '../../components/layoutStyles';
import { ListTitle, useListContentStyle } from '../../components/ListScreen';
import { LoadingState } from '../../components/LoadingState';
import { MessageState } from '../../components/MessageState';
import { SectionHeading } from '../../components/SectionHeading';
import { TopBar } from '../../components/TopBar';
import { useScrollTracking } from '../../components/useScrollTracking';
import type { Walk } from '../../model/walk';
import { DeleteWalkDialog } from '../report/DeleteWalkDialog';
import { useWalkList } from './useWalkList';
import { formatWalkStart, getMonthHeading } from './walkLabels';
import type { WalkList } from './walkList';
import { WalkRow } from './WalkRow';

/** In screen heights. Each mounted row holds two gestures, so the default of 21 is too many. */
const RENDER_WINDOW_SIZE = 7;

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const { clock } = useServices();
  const contentStyle = useListContentStyle();
  const { scrollOffset, handleScroll } = useScrollTracking();
  const walkList = useWalkList();
  const { walks, unsavedWalkIds } = useStore(walkList.store);
  const [revealedWalkId, setRevealedWalkId] = useState<string | null>(null);
  // The walk outlives `isOpen`, so that the dialog keeps its text while it fades out.
  const [deletion, setDeletion] = useState<{ walk: Walk; isOpen: boolean } | null>(null);

  const updateRevealedWalk = useCallback((walkId: string, isRevealed: boolean) => {
    if (isRevealed) setRevealedWalkId(walkId);
    else setRevealedWalkId((currentId) => (currentId === walkId ? null : currentId));
  }, []);
  const openDeleteDialog = useCallback((walk: Walk) => setDeletion({ walk, isOpen: true }), []);

  function closeDeleteDialog(): void {
    setDeletion(deletion && { ...deletion, isOpen: false });
    setRevealedWalkId(null);
  }

  function renderWalk({ item: walk, index }: ListRenderItemInfo<Walk>) {
    const monthHeading = getMonthHeading(walk, walks?.[index - 1]);
    return (
      <>
        {monthHeading !== null && (
          <SectionHeading style={layoutStyles.column}>{monthHeading}</SectionHeading>
        )}
        <WalkRow
          walk={walk}
          startLabel={formatWalkStart(walk, clock.getEpochMs(), clock.getUtcOffsetMinutes())}
          isUnsaved={unsavedWalkIds.includes(walk.id)}
          isRevealed={walk.id === revealedWalkId}
          onRevealChange={updateRevealedWalk}
          onDelete={openDeleteDialog}
        />
      </>
    );
  }

  return (
    <GradientBackground>
      <TopBar title={t('title')} scrollOffset={scrollOffset} />
      <Animated.FlatList
        testID="walk-list"
        data={walks}
        renderItem={renderWalk}
        windowSize={RENDER_WINDOW_SIZE}
        onEndReached={walkList.loadNextPage}
        onScroll={handleScroll}
        onScrollBeginDrag={() => setRevealedWalkId(null)}
        indicatorStyle="white"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<ListTitle>{t('title')}</ListTitle>}
        ListHeaderComponentStyle={layoutStyles.column}
        ListFooterComponent={<ListStatus walkList={walkList} />}
        ListFooterComponentStyle={[layoutStyles.column, styles.status]}
      />
      {deletion && <DeleteWalkDialog {...deletion} onClose={closeDeleteDialog} />}
    </GradientBackground>
  );
}

/** The error, loading or empty state, in the space below the loaded walks. */
function ListStatus({ walkList }: { walkList: WalkList }) {
  const { t } = useTranslation(['history', 'common']);
  const { walks, hasNextPage, hasFailed } = useStore(walkList.store);

  if (hasFailed) {
    return (
      <MessageState
        scene="settling"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
        action={{ label: t('common:retry'), onPress: walkList.retryLoad }}
      />
    );
  }
  if (walks === null || hasNextPage) return <LoadingState />;
  if (walks.length > 0) return null;
  return (
    <MessageState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});

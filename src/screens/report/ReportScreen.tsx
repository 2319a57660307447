import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useApplication } from '../../application/applicationContext';
import { layoutStyles } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { LoadingState } from '../../components/LoadingState';
import { MessageState } from '../../components/MessageState';
import { TopBar } from '../../components/TopBar';
import type { WalkRecord } from '../../model/walk';
import { WalkReport } from './WalkReport';

type LoadState =
  { status: 'loading' | 'failed' | 'notFound' } | { status: 'loaded'; record: WalkRecord };

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A link can change `id` on a mounted screen, and the mood and note belong to one walk.
  return <ReportLoader key={id} walkId={id} />;
}

function ReportLoader({ walkId }: { walkId: string }) {
  const { t } = useTranslation(['report', 'common']);
  const { walkArchive } = useApplication();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    walkArchive.loadRecord(walkId).then(
      (record) =>
        setState(
          record && record.walk.endedAt !== null
            ? { status: 'loaded', record }
            : { status: 'notFound' },
        ),
      () => setState({ status: 'failed' }),
    );
  }, [isLoading, walkArchive, walkId]);

  if (state.status === 'loaded') return <WalkReport record={state.record} />;
  if (isLoading) return <ReportPlaceholder />;
  return (
    <ListScreen>
      {state.status === 'failed' && (
        <MessageState
          scene="settling"
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          action={{ label: t('common:retry'), onPress: () => setState({ status: 'loading' }) }}
        />
      )}
      {state.status === 'notFound' && (
        <MessageState
          scene="closing"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/history') }}
        />
      )}
    </ListScreen>
  );
}

/** Has no gradient, which would flash before the report's landscape on a fast load. */
function ReportPlaceholder() {
  const scrollOffset = useSharedValue(0);
  return (
    <View style={layoutStyles.fill}>
      <TopBar scrollOffset={scrollOffset} />
      <LoadingState />
    </View>
  );
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { layoutStyles } from '../../components/layoutStyles';
import { TopBar } from '../../components/TopBar';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useScrollTracking } from '../../components/useScrollTracking';
import type { WalkRecord } from '../../model/walk';
import { colors, space } from '../../theme/tokens';
import { MoodPicker } from './MoodPicker';
import { NoteField } from './NoteField';
import { ReportFooter } from './ReportFooter';
import { ReportHeader } from './ReportHeader';
import { useNotificationPrompt } from './useNotificationPrompt';
import { WalkSummary } from './WalkSummary';

export function WalkReport({ record }: { record: WalkRecord }) {
  const { t } = useTranslation('report');
  const insets = useScreenInsets();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const { scrollOffset, handleScroll } = useScrollTracking();
  const layout = useRef({ viewportHeight: 0, noteBottomY: 0, isNoteFocused: false });
  useNotificationPrompt();

  /** The keyboard shrinks the viewport and typing grows the note; both can hide its last line. */
  function updateLayout(changes: Partial<typeof layout.current>): void {
    const { viewportHeight, noteBottomY, isNoteFocused } = Object.assign(layout.current, changes);
    const minOffset = noteBottomY - viewportHeight;
    if (isNoteFocused && scrollOffset.get() < minOffset) {
      scrollRef.current?.scrollTo({ y: minOffset });
    }
  }

  function handleNoteLayout({ nativeEvent }: LayoutChangeEvent): void {
    updateLayout({ noteBottomY: nativeEvent.layout.y + nativeEvent.layout.height });
  }

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar title={t('title')} scrollOffset={scrollOffset} overlaysContent />
      <Animated.ScrollView
        ref={scrollRef}
        testID="report-scroll-view"
        indicatorStyle="white"
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
      >
        <ReportHeader walk={record.walk} />
        <View style={[layoutStyles.column, styles.summary]}>
          <WalkSummary record={record} />
          <MoodPicker walk={record.walk} />
        </View>
        <View onLayout={handleNoteLayout} style={[layoutStyles.column, styles.note]}>
          <NoteField
            walk={record.walk}
            onFocusChange={(isNoteFocused) => updateLayout({ isNoteFocused })}
          />
        </View>
        <View style={layoutStyles.column}>
          <ReportFooter walk={record.walk} />
        </View>
      </Animated.ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // The figures overlap the landscape where it has faded out.
  summary: { marginTop: -space.md },
  note: { paddingVertical: 20 },
});

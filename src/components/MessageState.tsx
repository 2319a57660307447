import { ScrollView, StyleSheet, View } from 'react-native';

import type { SceneName } from '../theme/scenes';
import { space } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { GradientBackground } from './GradientBackground';
import { RoundLandscape } from './landscape/RoundLandscape';
import { layoutStyles } from './layoutStyles';
import { useScreenInsets } from './useScreenInsets';

interface MessageStateProps {
  title: string;
  /** Says what happened or what to do next. */
  message: string;
  /** The picture: `home` (the default) for an empty state, `settling` for an error. */
  scene?: SceneName;
  action?: { label: string; onPress(): void };
}

/** An empty or error state, centred in the free space of a scroll view or list. Has no gutters. */
export function MessageState({ title, message, scene, action }: MessageStateProps) {
  return (
    <View style={styles.container}>
      <RoundLandscape scene={scene} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button variant="accent" style={styles.action} {...action} />}
    </View>
  );
}

/** A `MessageState` as a whole screen. It needs neither the application nor a navigator. */
export function MessageScreen(messageProps: MessageStateProps) {
  const insets = useScreenInsets();
  return (
    <GradientBackground>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          layoutStyles.column,
          { flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <MessageState {...messageProps} />
      </ScrollView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.gutter,
    paddingBottom: space.xl,
  },
  title: { marginTop: space.gutter },
  action: { marginTop: space.gutter },
});

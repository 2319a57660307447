import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApplication } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { CrossFade } from '../../components/CrossFade';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { getLanguage } from '../../i18n/i18n';
import { getCueText } from '../../model/cue';
import { durationsMs, space } from '../../theme/tokens';
import type { WalkState } from '../../walk/walkState';
import { bindAuxiliaryVerb } from './bindAuxiliaryVerb';
import { HoldToPause } from './HoldToPause';

export function WalkScreen({ phase, cue }: Pick<WalkState, 'phase' | 'cue'>) {
  const { walkController } = useApplication();
  const isShortScreen = useIsShortScreen();
  // With larger text, the two bound words can be wider than a line.
  const canBindWords = useWindowDimensions().fontScale <= 1;

  const sentence = (
    <View style={styles.grow}>
      <CrossFade
        value={cue ? getCueText(cue, getLanguage()) : ''}
        durationMs={durationsMs.sentence}
        layerStyle={styles.sentence}
        renderValue={(text) => (
          <AppText
            variant={isShortScreen ? 'sentenceSmall' : 'sentence'}
            isCentered
            textBreakStrategy="balanced"
          >
            {canBindWords ? bindAuxiliaryVerb(text) : text}
          </AppText>
        )}
      />
    </View>
  );

  return (
    <LandscapeScreen scene={phase} showsTrail sky={sentence}>
      <View style={isShortScreen ? styles.shortControls : styles.controls}>
        <HoldToPause onPause={walkController.pauseWalk} />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  sentence: { flexGrow: 1, justifyContent: 'center' },
  controls: { paddingTop: space.xl, paddingBottom: space.md },
  shortControls: { paddingTop: space.gutter, paddingBottom: space.sm },
});

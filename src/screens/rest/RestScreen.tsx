import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { MINUTE_MS } from '../../model/time';
import { colors, radii, space } from '../../theme/tokens';
import { BREATH_CYCLE_MS } from '../../walk/breathCycle';
import type { RestState } from '../../walk/walkState';
import { BreathCircle } from './BreathCircle';
import { useBreathTurn } from './useBreathTurn';

const DOT_SIZE = 7;
const DOT_MARGIN = 5;
/** One row of dots for each minute. */
const DOTS_PER_ROW = MINUTE_MS / BREATH_CYCLE_MS;

export function RestScreen({ rest }: { rest: RestState }) {
  const { t } = useTranslation('walk');
  const { walkController } = useApplication();
  const isShortScreen = useIsShortScreen();
  const turn = useBreathTurn(rest);
  const cycleCount = rest.durationMs / BREATH_CYCLE_MS;

  const circle = (
    <View style={styles.circleArea}>
      <BreathCircle rest={rest} turn={turn} />
    </View>
  );

  return (
    <LandscapeScreen scene="settling" dimming={0.6} showsTrail={!isShortScreen} sky={circle}>
      <View style={[styles.controls, isShortScreen && styles.shortControls]}>
        <View
          accessible
          role="img"
          aria-label={t('rest.progress', { current: turn.cycleIndex + 1, total: cycleCount })}
          style={styles.dots}
        >
          {Array.from({ length: cycleCount }, (_, cycleIndex) => (
            <View
              key={cycleIndex}
              style={[
                styles.dot,
                cycleIndex <= turn.cycleIndex && styles.reachedDot,
                cycleIndex === turn.cycleIndex && styles.currentDot,
              ]}
            />
          ))}
        </View>
        <Button
          variant="outlined"
          label={t('rest.skip')}
          onPress={walkController.skipRest}
          style={styles.skip}
        />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  circleArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.lg,
    minHeight: 182,
    paddingBottom: space.md,
  },
  shortControls: { gap: space.md, minHeight: 0, paddingBottom: space.sm },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The extra margin absorbs pixel rounding, which would otherwise wrap the last dot.
    width: DOTS_PER_ROW * (DOT_SIZE + 2 * DOT_MARGIN) + DOT_MARGIN,
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: DOT_MARGIN,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  reachedDot: { backgroundColor: colors.accent },
  currentDot: { opacity: 0.55 },
  skip: { minWidth: 120 },
});

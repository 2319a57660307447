import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useApplication, useWalkState } from '../../application/applicationContext';
import { layoutStyles } from '../../components/layoutStyles';
import { durationsMs } from '../../theme/tokens';
import { PauseScreen } from '../pause/PauseScreen';
import { RestScreen } from '../rest/RestScreen';
import { WalkScreen } from './WalkScreen';
import { isWalkInProgress } from './walkStatus';

/** Shows Walk, Pause or Rest by the status of the walk. */
export function WalkFlow() {
  const { walkController } = useApplication();
  const currentState = useWalkState((state) => state);
  const isInProgress = isWalkInProgress(currentState);

  // The last state in progress stays on screen during the transition to the report.
  const [shownState, setShownState] = useState(currentState);
  if (isInProgress && shownState !== currentState) setShownState(currentState);
  const { status, rest } = shownState;

  // Android back leads to Pause, from Walk and from Rest, and never leaves the walk.
  usePreventRemove(isInProgress, ({ data }) => {
    if (data.action.type !== 'GO_BACK') return;
    if (status === 'resting') walkController.skipRest();
    else walkController.pauseWalk();
  });

  return (
    <Animated.View
      key={status}
      entering={FadeIn.duration(durationsMs.sheet)}
      style={layoutStyles.fill}
    >
      {status === 'walking' && <WalkScreen {...shownState} />}
      {status === 'paused' && <PauseScreen {...shownState} />}
      {status === 'resting' && rest && <RestScreen rest={rest} />}
    </Animated.View>
  );
}

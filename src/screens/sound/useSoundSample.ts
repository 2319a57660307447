import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Application } from '../../application/application';
import { useApplication } from '../../application/applicationContext';
import { createSamplePlayer, type SamplePlayer, type SampleState } from '../../audio/samplePlayer';

/** One player per application, so that samples from two components never overlap. */
const samplePlayers = new WeakMap<Application, SamplePlayer>();

function getSamplePlayer(application: Application): SamplePlayer {
  const player =
    samplePlayers.get(application) ??
    createSamplePlayer(application.services, application.settings.getSettings);
  samplePlayers.set(application, player);
  return player;
}

export type SoundSample = SampleState & Pick<SamplePlayer, 'playSample' | 'stopSample'>;

/**
 * Plays a sample until it ends, the component unmounts or the app leaves the foreground. A volume
 * slider saves its setting and then calls `playSample('currentMix')`.
 */
export function useSoundSample(): SoundSample {
  const application = useApplication();
  const { appLifecycle } = application.services;
  const { store, playSample, stopSample } = getSamplePlayer(application);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (!isForeground) stopSample();
    });
    return () => {
      unsubscribe();
      stopSample();
    };
  }, [appLifecycle, stopSample]);

  return { ...useStore(store), playSample, stopSample };
}

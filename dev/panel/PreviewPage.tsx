import { useRef } from 'react';
import { useStore } from 'zustand';

import type { ConditionStore } from '../conditions';
import { ControlPanel } from './ControlPanel';
import type { PhoneFrame } from './panelSections';

interface PreviewPageProps {
  conditionStore: ConditionStore;
  phoneUrl: string;
}

/** The app runs in an iframe, so its window size, sheets and dialogs are those of the phone. */
export function PreviewPage({ conditionStore, phoneUrl }: PreviewPageProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { lock, screen } = useStore(conditionStore);
  const [width, height] = screen.split('x');
  const frame: PhoneFrame = {
    getPhone: () => iframeRef.current?.contentWindow?.phone,
    relaunch: (parameters = {}) =>
      iframeRef.current?.contentWindow?.location.replace(`/?${new URLSearchParams(parameters)}`),
  };

  return (
    <div className="preview">
      <main className="phone">
        <iframe ref={iframeRef} title="Phone" src={phoneUrl} width={width} height={height} />
        {lock === 'locked' && (
          <button type="button" onClick={() => conditionStore.setState({ lock: 'unlocked' })}>
            Locked. Click to unlock.
          </button>
        )}
      </main>
      <ControlPanel conditionStore={conditionStore} frame={frame} />
    </div>
  );
}

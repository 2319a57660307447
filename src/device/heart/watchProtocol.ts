import * as v from 'valibot';

import type { HapticKind } from '../../services/haptics';
import type { WatchDisplay } from '../../services/watchCompanion';

// targets/watch/Messages.swift is the watch's side of this protocol.

/** The watch's wall clock when it measured the rate or sent the message. */
const epochMs = v.pipe(v.number(), v.finite());

export const watchMessageSchema = v.variant('type', [
  v.object({
    type: v.literal('heartRate'),
    epochMs,
    bpm: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
  v.object({ type: v.literal('command'), epochMs, command: v.picklist(['pause', 'resume']) }),
  v.object({ type: v.literal('displayRequest'), epochMs }),
]);

/** From the watch to the phone. */
export type WatchMessage = v.InferOutput<typeof watchMessageSchema>;

/** From the phone to the watch. No value is `null`, which WatchConnectivity cannot carry. */
export type PhoneMessage =
  | { type: 'display'; status: WatchDisplay['status']; sentence: string }
  | { type: 'haptic'; kind: HapticKind }
  | { type: 'end' };

export function parseWatchMessage(payload: unknown): WatchMessage | null {
  const result = v.safeParse(watchMessageSchema, payload);
  return result.success ? result.output : null;
}

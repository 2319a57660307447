import type { WalkState } from '../../walk/walkState';

export function isWalkInProgress({ status }: WalkState): boolean {
  return status !== 'idle' && status !== 'finished';
}

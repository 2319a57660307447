import { NO_BREAK_SPACE } from '../../i18n/formats';

const SPACE_BEFORE_FINAL_AUXILIARY = / (?=(?:보세요|주세요|볼까요)[.?]$)/;

/** Keeps a final Korean auxiliary, as in "느껴 보세요.", on the line of its main verb. */
export function bindAuxiliaryVerb(sentence: string): string {
  return sentence.replace(SPACE_BEFORE_FINAL_AUXILIARY, NO_BREAK_SPACE);
}

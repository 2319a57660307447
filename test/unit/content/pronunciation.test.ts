import { convertToPhonemes } from '../../../scripts/voice/phonemes';
import { convertToPronunciation } from '../../../scripts/voice/pronunciation';

describe('convertToPronunciation', () => {
  test.each([
    ['moves a coda onto a following vowel', '숨을', '수믈'],
    ['inserts no ㄴ before a y-vowel suffix', '기울여', '기우려'],
    ['tensifies after a stop', '걷고', '걷꼬'],
    ['does not tensify after a nasal', '잠시', '잠시'],
    ['nasalizes a stop before a nasal', '있는', '인는'],
    ['aspirates a stop next to ㅎ', '어떻게', '어떠케'],
    ['palatalizes ㅌ before 이', '발밑이', '발미치'],
    ['tensifies a compound from the overrides', '손바닥', '손빠닥'],
    ['applies the rules to an overridden word', '발걸음을', '발꺼르믈'],
    ['applies an override across a space', '몇 걸음', '멷 꺼름'],
    ['keeps spaces and punctuation', '숨을, 느껴 볼까요?', '수믈, 느껴 볼까요?'],
  ])('%s: %s → %s', (_, text, expected) => {
    expect(convertToPronunciation(text)).toBe(expected);
  });
});

describe('convertToPhonemes', () => {
  test.each([
    ['puts the pitch peak on the second syllable', '마음', "[[m|a|'u-|m]]"],
    ['puts the pitch peak first after a high-tone onset', '하나', "[[h|'a|n|a]]"],
    ['devoices ㅂ only at the start of a word', '바보', "[[p|a|b|'o]]"],
    ['makes ㄹ lateral after a ㄹ coda', '멀리', "[[m|@|l|l|'i]]"],
    ['palatalizes ㅅ before ㅣ', '시', "[[S;|'i]]"],
    ['drops the glide after an affricate', '져', "[[tS;|'@]]"],
    ['converts a compound vowel', '와', "[['wa]]"],
    ['leaves punctuation outside the brackets', '이 몸?', "[['i m|'o|m]]?"],
  ])('%s: %s', (_, pronunciation, expected) => {
    expect(convertToPhonemes(pronunciation)).toBe(expected);
  });

  test('rejects a coda that was not neutralized', () => {
    expect(() => convertToPhonemes('옷')).toThrow('ㅅ');
  });
});

/**
 * Respellings for sound changes that depend on morphology or cross a space, which the rules in
 * pronunciation.ts cannot derive. Article numbers refer to the Standard Pronunciation (표준 발음법).
 */
export const PRONUNCIATION_OVERRIDES: Record<string, string> = {
  // Article 5: ㅢ after a consonant is ㅣ.
  무늬: '무니',

  // Articles 18 and 23 across a space: nasalization, and tensification after a stop.
  '몇 걸음': '몇 껄음',
  '몇 번': '몇 뻔',
  '바깥 소리': '바깥 쏘리',
  '생각 속': '생각 쏙',

  // Articles 24 and 25: an ending is tense after a verb stem in ㄴ, ㄵ, ㅁ or ㄼ.
  넓게: '널께',
  담고: '담꼬',
  머금고: '머금꼬',
  안고: '안꼬',
  얹고: '언꼬',

  // Article 26: ㄷ, ㅅ and ㅈ are tense after ㄹ in a Sino-Korean word.
  일상: '일쌍',

  // Article 27: an onset is tense after the ending -(으)ㄹ.
  '마칠 준비': '마칠 쭌비',
  '멈출 자리': '멈출 짜리',
  '부를 수': '부를 쑤',
  '할 수': '할 쑤',
  '할 시간': '할 씨간',

  // Article 28: the second part of these compounds is tense.
  날숨: '날쑴',
  눈가: '눈까',
  눈길: '눈낄',
  들숨: '들쑴',
  마음속: '마음쏙',
  발가락: '발까락',
  발걸음: '발껄음',
  발등: '발뜽',
  발바닥: '발빠닥',
  발소리: '발쏘리',
  살갗: '살깣',
  손길: '손낄',
  손바닥: '손빠닥',
  숨소리: '숨쏘리',
  종소리: '종쏘리',

  // Article 29: ㄴ is inserted before 이 at the start of a word.
  '다음 일': '다음 닐',
  양옆: '양녚',
  '지난 일': '지난 닐',
};

import { CUES } from '../../../src/content/cues';

const findMatches = (texts, pattern) => texts.filter((text) => pattern.test(text));
const findMismatches = (texts, pattern) => texts.filter((text) => !pattern.test(text));

describe('the Korean text', () => {
  const texts = CUES.map((cue) => cue.textKo);

  test('has at most 40 characters', () => {
    expect(texts.filter((text) => text.length > 40)).toEqual([]);
  });

  test('has only Hangul words, commas and one final mark', () => {
    expect(findMismatches(texts, /^[가-힣]+(,? [가-힣]+)*[.?]$/)).toEqual([]);
  });

  test('never joins two sentences with a comma', () => {
    expect(findMatches(texts, /요,/)).toEqual([]);
  });

  test('has no comma after 멈춰, where the pause makes it an informal imperative', () => {
    expect(findMatches(texts, /멈춰,/)).toEqual([]);
  });

  test('ends in the polite 해요 register', () => {
    expect(findMismatches(texts, /요[.?]$/)).toEqual([]);
  });

  test.each([
    ['closed eyes', /눈을? ?감/],
    ['the phone', /화면|휴대폰|핸드폰|전화/],
    ['a health claim', /건강|치유|치료|혈압|스트레스/],
    ['weather or daylight', /햇[살빛볕]|바람|구름|그림자|하늘|빗소리/],
    ['particular scenery', /나무|나뭇|꽃|숲|새소리|물소리/],
    ['a previous cue', /이번에는|아까|그다음/],
  ])('never refers to %s', (_, pattern) => {
    expect(findMatches(texts, pattern)).toEqual([]);
  });
});

describe('the English text', () => {
  const texts = CUES.map((cue) => cue.textEn);

  test('has at most 80 characters', () => {
    expect(texts.filter((text) => text.length > 80)).toEqual([]);
  });

  test('is one sentence without digits', () => {
    expect(findMismatches(texts, /^[A-Z][^.?!\d]+[.?]”?$/)).toEqual([]);
  });

  test.each([
    ['closed eyes', /(close|shut) your eyes/i],
    ['the phone', /phone|screen/i],
    ['a health claim', /\b(heal|cure|stress)/i],
    ['weather or daylight', /\b(sun|sunlight|wind|breeze|rain|clouds?|shadows?|sky)\b/i],
    ['particular scenery', /\b(tree|leaves|flower|forest|bird|river)s?\b/i],
  ])('never refers to %s', (_, pattern) => {
    expect(findMatches(texts, pattern)).toEqual([]);
  });
});

test.each([
  ['feet', /발/, /foot|feet|soles/],
  ['breathSteps', /숨/, /breath/],
  ['body', /몸/, /body/],
  ['soundSight', /소리|눈앞/, /sound|\bsee\b/],
  ['lookAround', /주변/, /around/],
  ['hereNow', /지금/, /\b(here|now)\b/],
])('every return cue of %s names its focus', (phase, koreanPattern, englishPattern) => {
  const cues = CUES.filter((cue) => cue.phase === phase && cue.kind === 'return');
  expect(
    cues.filter((cue) => !koreanPattern.test(cue.textKo) || !englishPattern.test(cue.textEn)),
  ).toEqual([]);
});

test.each([
  ['settling', 0, 'asks for a safe spot', /안전한/, /safe/],
  ['settling', 2, 'says to start walking', /이제 .*(걸어|걷기|걸음)/, /now .*walk/],
  ['station', 0, 'asks for a safe spot to stop', /안전한 .*멈춰/, /Stop .*safe/],
  ['station', 1, 'says to walk on', /다시 .*(걸어|걸음)/, /walk/],
  ['closing', 1, 'asks for a safe spot to stop', /안전한 .*멈[춰추]/, /stop .*safe/i],
])('every cue of %s step %i %s', (phase, step, _, koreanPattern, englishPattern) => {
  const cues = CUES.filter((cue) => cue.phase === phase && cue.step === step);
  expect(
    cues.filter((cue) => !koreanPattern.test(cue.textKo) || !englishPattern.test(cue.textEn)),
  ).toEqual([]);
});

import type { CuePool } from './cuePool';

export const PACE_POOLS: readonly CuePool[] = [
  // The heart rate is above `hrUpper`.
  {
    phase: null,
    kind: 'slowDown',
    step: null,
    sentences: {
      'slow-down-01': {
        ko: '심장이 조금 빠르게 뛰고 있으니, 걸음을 늦춰 보세요.',
        en: 'Your heart is beating a little fast, so slow your steps.',
      },
      'slow-down-02': {
        ko: '심박수가 올라갔으니, 보폭을 줄이고 천천히 걸어 보세요.',
        en: 'Your heart rate is up, so take shorter, slower steps.',
      },
      'slow-down-03': {
        ko: '심박수가 높으니, 숨이 편해질 때까지 천천히 걸으세요.',
        en: 'Your heart rate is high, so walk slowly until your breathing eases.',
      },
      'slow-down-04': {
        ko: '바쁘게 뛰는 심장을 위해, 속도를 조금 낮춰 볼까요?',
        en: 'Your heart is working hard, so let’s ease the pace.',
      },
      'slow-down-05': {
        ko: '맥박이 빠르니, 천천히 걷거나 안전한 곳에서 쉬어 가세요.',
        en: 'Your pulse is fast, so slow down or rest somewhere safe.',
      },
      'slow-down-06': {
        ko: '맥박이 조금 빨라졌으니, 숨을 고르며 속도를 줄여 보세요.',
        en: 'Your pulse has sped up a little, so steady your breath and slow down.',
      },
    },
  },
  // No heart sample has arrived, so the pace is judged by feel.
  {
    phase: null,
    kind: 'feel',
    step: null,
    sentences: {
      'feel-01': {
        ko: '편안히 이야기할 수 있을 만큼 걸음을 늦춰 보세요.',
        en: 'Slow to a pace where you could talk gently.',
      },
      'feel-02': {
        ko: '숨이 가빠지지 않도록, 여유 있는 속도로 걸어 보세요.',
        en: 'Keep to a pace easy enough that you never get short of breath.',
      },
      'feel-03': {
        ko: '콧노래를 부를 수 있을 만큼 느긋하게 걸어 보세요.',
        en: 'Walk at a pace easy enough to hum a tune.',
      },
      'feel-04': {
        ko: '곁의 누군가와 도란도란 대화하듯, 천천히 걸어 보세요.',
        en: 'Stroll slowly, as if chatting with someone beside you.',
      },
    },
  },
];

import type { CuePool } from './cuePool';

export const STATION_POOLS: readonly CuePool[] = [
  // Stop and look. The sentence stays on screen for the whole station.
  {
    phase: 'station',
    kind: 'guide',
    step: 0,
    sentences: {
      'station-stop-01': {
        ko: '안전한 곳에 잠시 멈춰 서서, 주변을 둘러보세요.',
        en: 'Stop for a while in a safe spot, and look around.',
      },
      'station-stop-02': {
        ko: '잠시 안전한 자리에 멈춰 서서, 가장 먼 곳을 바라보세요.',
        en: 'Stop somewhere safe and look as far as you can see.',
      },
      'station-stop-03': {
        ko: '안전한 곳에 멈춰 서서, 지나온 길을 돌아보세요.',
        en: 'Stop in a safe place and look back the way you came.',
      },
      'station-stop-04': {
        ko: '안전한 자리에 멈춰 선 뒤, 천천히 위를 올려다보세요.',
        en: 'Stop somewhere safe and slowly look up.',
      },
      'station-stop-05': {
        ko: '안전한 곳에 멈춰 서서, 가까운 것 하나를 오래 바라보세요.',
        en: 'Stop in a safe spot and take a long look at something nearby.',
      },
      'station-stop-06': {
        ko: '잠깐 안전한 곳에 멈춰 서서, 무엇이 움직이는지 지켜보세요.',
        en: 'Stop somewhere safe and watch what is moving around you.',
      },
      'station-stop-07': {
        ko: '안전한 자리에 멈춰 서서, 이곳의 색을 하나씩 찾아보세요.',
        en: 'Stop in a safe place and look at each colour here in turn.',
      },
      'station-stop-08': {
        ko: '이제 안전한 곳에 멈춰 서서, 풍경을 그림처럼 감상해 볼까요?',
        en: 'Stop somewhere safe and take in the view like a painting.',
      },
      'station-stop-09': {
        ko: '안전한 자리에 멈춰 선 다음, 발밑의 땅을 들여다보세요.',
        en: 'Stop in a safe spot and look closely at the ground by your feet.',
      },
    },
  },
  // Walk on.
  {
    phase: 'station',
    kind: 'guide',
    step: 1,
    sentences: {
      'station-walk-01': {
        ko: '이제 앞을 살피고, 다시 천천히 걸어 보세요.',
        en: 'Now check the way ahead, and slowly walk on.',
      },
      'station-walk-02': {
        ko: '방금 본 것을 마음에 담고, 다시 걸어 볼까요?',
        en: 'Keep what you have just seen with you, and let’s walk on.',
      },
      'station-walk-03': {
        ko: '숨을 한 번 고르고, 다시 걸음을 옮기세요.',
        en: 'Take a steady breath, and start walking again.',
      },
      'station-walk-04': {
        ko: '지금의 고요함을 간직한 채, 다시 걸어 보세요.',
        en: 'Carry this stillness with you as you walk on.',
      },
      'station-walk-05': {
        ko: '첫발이 떨어지는 순간을 느끼며, 다시 걸어 보세요.',
        en: 'Feel your foot leave the ground as you begin to walk again.',
      },
    },
  },
];

import type { CuePool } from './cuePool';

export const BODY_POOLS: readonly CuePool[] = [
  {
    phase: 'body',
    kind: 'guide',
    step: null,
    sentences: {
      'body-guide-01': {
        ko: '어깨를 살짝 올렸다가 툭 내려놓아 보세요.',
        en: 'Lift your shoulders a little, then let them drop.',
      },
      'body-guide-02': {
        ko: '두 팔은 저절로 흔들리게 그냥 두세요.',
        en: 'Let your arms swing by themselves.',
      },
      'body-guide-03': {
        ko: '턱에 힘이 들어가 있다면 부드럽게 풀어 주세요.',
        en: 'If your jaw is tight, let it soften.',
      },
      'body-guide-04': {
        ko: '정수리가 위로 가볍게 떠오른다고 상상해 보세요.',
        en: 'Imagine the crown of your head floating lightly upward.',
      },
      'body-guide-05': {
        ko: '걸을 때마다 무릎이 접히고 펴지는 것을 느껴 보세요.',
        en: 'Feel your knees bend and straighten with each step.',
      },
      'body-guide-06': {
        ko: '걸음을 따라 골반이 좌우로 조금씩 흔들리고 있어요.',
        en: 'Your hips sway a little from side to side as you walk.',
      },
      'body-guide-07': {
        ko: '손바닥과 손끝에는 지금 어떤 느낌이 있나요?',
        en: 'What can you feel in your palms and fingertips?',
      },
      'body-guide-08': {
        ko: '옷이 살갗을 스치는 감촉을 느껴 보세요.',
        en: 'Feel your clothes brush against your skin.',
      },
      'body-guide-09': {
        ko: '미간을 펴고, 눈가를 편안하게 해 주세요.',
        en: 'Smooth your brow and soften around your eyes.',
      },
      'body-guide-10': {
        ko: '허리에서 목까지, 등의 느낌을 천천히 살펴보세요.',
        en: 'Slowly feel your way up your back, from waist to neck.',
      },
      'body-guide-11': {
        ko: '종아리가 단단해졌다 풀리는 것을 느껴 보세요.',
        en: 'Feel your calves tighten and release.',
      },
      'body-guide-12': {
        ko: '몸에서 지금 가장 편안한 곳을 찾아보세요.',
        en: 'Find the place in your body that is most at ease.',
      },
      'body-guide-13': {
        ko: '불편한 곳이 있다면, 보폭과 속도를 몸에 맞춰 주세요.',
        en: 'If you feel any discomfort, adjust your stride and pace to suit.',
      },
      'body-guide-14': {
        ko: '얼굴에 닿는 공기의 온도를 느껴 보세요.',
        en: 'Feel the temperature of the air on your face.',
      },
      'body-guide-15': {
        ko: '머리부터 발끝까지, 온몸이 함께 걷고 있어요.',
        en: 'From head to toe, your whole body is walking together.',
      },
      'body-guide-16': {
        ko: '몸이 앞으로 쏠렸는지, 뒤로 기울었는지 살펴보세요.',
        en: 'Notice whether your body leans forward or back.',
      },
      'body-guide-17': {
        ko: '다리를 앞으로 이끄는 허벅지의 힘을 느껴 보세요.',
        en: 'Feel the strength in your thighs as they bring each leg forward.',
      },
      'body-guide-18': {
        ko: '가슴을 살며시 펴고, 넉넉해진 품을 느껴 보세요.',
        en: 'Open your chest a little and feel the room it makes.',
      },
      'body-guide-19': {
        ko: '입가에 옅은 미소를 머금고 걸어 보세요.',
        en: 'Walk with the hint of a smile on your lips.',
      },
      'body-guide-20': {
        ko: '배에 주고 있던 힘을 살며시 빼 보세요.',
        en: 'If you are holding your belly in, let it soften.',
      },
      'body-guide-21': {
        ko: '몸이 스스로 균형을 잡는 것을 지켜보세요.',
        en: 'Watch how your body finds its own balance.',
      },
      'body-guide-22': {
        ko: '오늘은 몸이 가벼운지 무거운지 느껴 볼까요?',
        en: 'Does your body feel light or heavy today?',
      },
    },
  },
  {
    phase: 'body',
    kind: 'return',
    step: null,
    sentences: {
      'body-return-01': {
        ko: '생각 속에 머물렀다면, 걷고 있는 몸으로 돌아오세요.',
        en: 'If you have been in your thoughts, come back to your walking body.',
      },
      'body-return-02': {
        ko: '마음은 떠돌기 마련이니, 편안히 다시 몸을 느껴 보세요.',
        en: 'It’s natural for the mind to roam, so just feel your body again.',
      },
      'body-return-03': {
        ko: '다시 몸으로 돌아와서, 생각이 남긴 긴장을 살펴보세요.',
        en: 'Come back to your body, and notice any tension your thoughts left.',
      },
      'body-return-04': {
        ko: '집에 돌아오듯, 마음을 몸으로 데려오세요.',
        en: 'Bring your mind back to your body, like coming home.',
      },
      'body-return-05': {
        ko: '하던 생각은 잠시 내려놓고, 몸의 안부를 물어보세요.',
        en: 'Give your thoughts a rest, and ask your body how it is.',
      },
      'body-return-06': {
        ko: '마음이 흩어졌다면, 몸의 중심으로 다시 모아 보세요.',
        en: 'If your mind is scattered, gather it in the centre of your body.',
      },
      'body-return-07': {
        ko: '풀리지 않는 고민은 잠시 두고, 몸의 움직임을 따라가 보세요.',
        en: 'Leave any problem unsolved for now, and follow your body as it moves.',
      },
    },
  },
];

import type { CuePool } from './cuePool';

export const SETTLING_POOLS: readonly CuePool[] = [
  // Stand.
  {
    phase: 'settling',
    kind: 'guide',
    step: 0,
    sentences: {
      'settling-stand-01': {
        ko: '안전한 곳에 잠시 편안히 서 보세요.',
        en: 'Find a safe spot and stand at ease for a moment.',
      },
      'settling-stand-02': {
        ko: '걷기 전에, 안전한 자리에 가만히 머물러 볼까요?',
        en: 'Before you walk, be still for a while somewhere safe.',
      },
      'settling-stand-03': {
        ko: '안전한 곳에 서서, 어깨 힘부터 빼 보세요.',
        en: 'Stand somewhere safe, and begin by softening your shoulders.',
      },
      'settling-stand-04': {
        ko: '안전한 곳에서 두 발을 어깨너비로 벌리고 서 보세요.',
        en: 'Stand somewhere safe, with your feet shoulder-width apart.',
      },
      'settling-stand-05': {
        ko: '안전한 곳에 서서, 바쁜 마음을 잠시 내려놓으세요.',
        en: 'Stand in a safe spot and let your busy mind rest a while.',
      },
      'settling-stand-06': {
        ko: '먼저 안전한 자리에서, 등을 부드럽게 펴고 서 보세요.',
        en: 'First, stand somewhere safe and gently straighten your back.',
      },
    },
  },
  // Steady the breath.
  {
    phase: 'settling',
    kind: 'guide',
    step: 1,
    sentences: {
      'settling-breathe-01': {
        ko: '숨을 천천히 들이쉬고, 길게 내쉬어 보세요.',
        en: 'Breathe in slowly, and let a long breath out.',
      },
      'settling-breathe-02': {
        ko: '그대로 서서, 숨이 차분해지기를 기다려 보세요.',
        en: 'Stay as you are, and give your breath time to settle.',
      },
      'settling-breathe-03': {
        ko: '배에 손을 얹고, 드나드는 숨을 느껴 보세요.',
        en: 'Rest a hand on your belly and feel the breath come and go.',
      },
      'settling-breathe-04': {
        ko: '가볍게 한숨 쉬듯, 입으로 숨을 내쉬어 보세요.',
        en: 'Let the breath out through your mouth, like a soft sigh.',
      },
      'settling-breathe-05': {
        ko: '애쓰지 말고, 가장 편안한 호흡을 찾아보세요.',
        en: 'Without trying hard, find the breath that feels easiest.',
      },
      'settling-breathe-06': {
        ko: '코로 조용히 숨 쉬며, 호흡을 가다듬어 보세요.',
        en: 'Breathe quietly through your nose until the breath is even.',
      },
    },
  },
  // Feel the soles. No later cue is certain to say "start walking", so each of these does.
  {
    phase: 'settling',
    kind: 'guide',
    step: 2,
    sentences: {
      'settling-soles-01': {
        ko: '땅에 닿은 발바닥을 느끼고, 이제 천천히 걸어 보세요.',
        en: 'Feel your soles on the ground, and now slowly start walking.',
      },
      'settling-soles-02': {
        ko: '발바닥에 실린 무게를 느끼며, 이제 걷기 시작하세요.',
        en: 'Feel the weight in your soles, and now begin to walk.',
      },
      'settling-soles-03': {
        ko: '한쪽 발바닥으로 무게를 옮기며, 이제 걸어 보세요.',
        en: 'Shift your weight onto the sole of one foot, and now start to walk.',
      },
      'settling-soles-04': {
        ko: '발바닥으로 땅을 지그시 눌러 보고, 이제 걸어 볼까요?',
        en: 'Press your soles gently into the ground, and now let’s walk.',
      },
      'settling-soles-05': {
        ko: '발바닥을 구석구석 느껴 보고, 이제 걸음을 옮기세요.',
        en: 'Feel every part of your soles, and now set off on your walk.',
      },
      'settling-soles-06': {
        ko: '발바닥에 마음을 모으고, 이제 편안히 걸어가 보세요.',
        en: 'Bring your attention to your soles, and now walk at an easy pace.',
      },
    },
  },
];

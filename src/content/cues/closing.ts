import type { CuePool } from './cuePool';

export const CLOSING_POOLS: readonly CuePool[] = [
  // Slow down.
  {
    phase: 'closing',
    kind: 'guide',
    step: 0,
    sentences: {
      'closing-slow-01': {
        ko: '이제 마무리할 시간이니, 걸음을 천천히 늦춰 보세요.',
        en: 'It’s time to finish, so let your steps gradually slow.',
      },
      'closing-slow-02': {
        ko: '오늘의 걷기가 끝나 가니, 보폭을 조금씩 줄여 보세요.',
        en: 'Today’s walk is nearly over, so let your stride grow shorter.',
      },
      'closing-slow-03': {
        ko: '남은 걸음을 아끼듯, 조금 더 느리게 걸어 보세요.',
        en: 'Walk a little more slowly, savouring these last steps.',
      },
      'closing-slow-04': {
        ko: '마칠 준비를 하며, 숨을 내쉴 때마다 속도를 늦춰 보세요.',
        en: 'As the walk draws to a close, slow down with each out-breath.',
      },
      'closing-slow-05': {
        ko: '안전하게 멈출 자리를 살피며, 서서히 속도를 줄여 보세요.',
        en: 'Ease your pace, and look out for a safe place to stop.',
      },
    },
  },
  // Stop.
  {
    phase: 'closing',
    kind: 'guide',
    step: 1,
    sentences: {
      'closing-stop-01': {
        ko: '안전한 곳에 멈춰 서서, 두 발을 나란히 놓아 보세요.',
        en: 'Stop in a safe spot, with your feet side by side.',
      },
      'closing-stop-02': {
        ko: '안전한 자리에 멈춰 선 뒤, 몸에 남은 여운을 느껴 보세요.',
        en: 'Stop somewhere safe and feel the walk linger in your body.',
      },
      'closing-stop-03': {
        ko: '안전한 곳에서 걸음을 멈추고, 깊게 숨 쉬어 보세요.',
        en: 'Come to a stop in a safe place, and take a deep breath.',
      },
      'closing-stop-04': {
        ko: '이제 안전한 곳에 멈춰 서서, 마음이 어떤지 살펴볼까요?',
        en: 'Stop somewhere safe and notice how you feel now.',
      },
      'closing-stop-05': {
        ko: '안전한 자리에 멈춰 서서, 잠시 그대로 쉬세요.',
        en: 'Stop in a safe place, and simply rest there a moment.',
      },
    },
  },
  // Return to the day.
  {
    phase: 'closing',
    kind: 'guide',
    step: 2,
    sentences: {
      'closing-return-01': {
        ko: '이 걸음의 느낌을 안고, 일상으로 돌아가세요.',
        en: 'Take the feeling of these steps back into your day.',
      },
      'closing-return-02': {
        ko: '시간을 내어 준 자신에게 고마워하며, 걷기를 마치세요.',
        en: 'End your walk by thanking yourself for making the time.',
      },
      'closing-return-03': {
        ko: '걷기는 여기서 마치고, 남은 하루도 편안히 보내세요.',
        en: 'As your walk ends, may the rest of your day be peaceful.',
      },
      'closing-return-04': {
        ko: '일상이 바빠질 때면, 오늘의 발걸음을 떠올려 보세요.',
        en: 'When life gets busy again, remember today’s steps.',
      },
      'closing-return-05': {
        ko: '걸을 때의 여유 그대로, 다음 일도 천천히 시작해 보세요.',
        en: 'Begin whatever comes next with the same unhurried ease.',
      },
    },
  },
];

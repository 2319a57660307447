import type { CuePool } from './cuePool';

export const BREATH_STEPS_POOLS: readonly CuePool[] = [
  {
    phase: 'breathSteps',
    kind: 'guide',
    step: null,
    sentences: {
      'breath-steps-guide-01': {
        ko: '걸으면서, 숨이 들어오고 나가는 것을 지켜보세요.',
        en: 'As you walk, watch the breath come in and go out.',
      },
      'breath-steps-guide-02': {
        ko: '숨을 들이쉬는 동안 몇 걸음을 걷는지 세어 보세요.',
        en: 'Count how many steps you take while you breathe in.',
      },
      'breath-steps-guide-03': {
        ko: '내쉬는 숨을 한 걸음만큼 더 길게 이어 보세요.',
        en: 'Let your out-breath last just a step longer.',
      },
      'breath-steps-guide-04': {
        ko: '걸을 때 코끝을 스치는 숨을 느껴 보세요.',
        en: 'Feel the breath brush the tip of your nose as you walk.',
      },
      'breath-steps-guide-05': {
        ko: '배가 부풀었다 가라앉는 것을 느끼며 숨 쉬어 보세요.',
        en: 'Feel your belly rise and fall with the breath.',
      },
      'breath-steps-guide-06': {
        ko: '숨은 그대로 두고, 걸음을 숨에 맞춰 보세요.',
        en: 'Leave the breath as it is, and fit your steps to it.',
      },
      'breath-steps-guide-07': {
        ko: '들숨이 날숨으로 바뀌는 순간을 알아차려 보세요.',
        en: 'Notice the moment the in-breath turns into the out-breath.',
      },
      'breath-steps-guide-08': {
        ko: '숨을 다 내쉰 뒤에 찾아오는 짧은 고요를 느껴 보세요.',
        en: 'Feel the brief stillness after you have breathed out.',
      },
      'breath-steps-guide-09': {
        ko: '지금 숨은 얼마나 깊이 들어오고 있나요?',
        en: 'How deep does your breath go just now?',
      },
      'breath-steps-guide-10': {
        ko: '들어오는 숨과 나가는 숨의 온도를 견주어 보세요.',
        en: 'Compare the temperature of the breath coming in and going out.',
      },
      'breath-steps-guide-11': {
        ko: '숨을 내쉴 때마다 걸음에서 힘을 조금씩 빼 보세요.',
        en: 'With each out-breath, take a little effort out of your steps.',
      },
      'breath-steps-guide-12': {
        ko: '들숨에 옆구리가 살며시 넓어지는 것이 느껴지나요?',
        en: 'Can you feel your sides widen a little as you breathe in?',
      },
      'breath-steps-guide-13': {
        ko: '호흡과 걸음이 함께 만드는 리듬을 타 보세요.',
        en: 'Ride the rhythm that your breath and steps make together.',
      },
      'breath-steps-guide-14': {
        ko: '숨이 짧으면 짧은 대로, 길면 긴 대로 그냥 두세요.',
        en: 'Let a short breath be short, and a long breath be long.',
      },
      'breath-steps-guide-15': {
        ko: '한 호흡을 처음부터 끝까지 따라가며 걸어 보세요.',
        en: 'As you walk, follow a single breath from beginning to end.',
      },
      'breath-steps-guide-16': {
        ko: '숨에 맞춰 속으로 들숨, 날숨, 하고 말해 보세요.',
        en: 'Say “in” and “out” to yourself along with the breath.',
      },
      'breath-steps-guide-17': {
        ko: '숨과 걸음의 박자가 서로 어긋나도 괜찮아요.',
        en: 'It’s all right if your breath and steps fall out of time.',
      },
      'breath-steps-guide-18': {
        ko: '애쓰지 않아도 다음 숨은 저절로 찾아와요.',
        en: 'The next breath comes by itself, with no effort from you.',
      },
      'breath-steps-guide-19': {
        ko: '내쉬는 숨이 발끝까지 내려간다고 상상해 보세요.',
        en: 'Imagine the out-breath flowing all the way down to your toes.',
      },
      'breath-steps-guide-20': {
        ko: '들숨이 시작될 때, 어느 발이 앞에 있나요?',
        en: 'Which foot is in front when an in-breath begins?',
      },
      'breath-steps-guide-21': {
        ko: '발소리 사이로 들리는 내 숨소리에 귀 기울여 보세요.',
        en: 'Listen for the sound of your own breath between footsteps.',
      },
      'breath-steps-guide-22': {
        ko: '숨이 가장 잘 느껴지는 곳에 마음을 두고 걸어 보세요.',
        en: 'Walk with your attention wherever the breath is clearest.',
      },
    },
  },
  {
    phase: 'breathSteps',
    kind: 'return',
    step: null,
    sentences: {
      'breath-steps-return-01': {
        ko: '생각에 잠겨 있었다면, 다시 숨과 걸음으로 돌아오세요.',
        en: 'If you were lost in thought, return to your breath and steps.',
      },
      'breath-steps-return-02': {
        ko: '숨을 잠시 잊었어도, 다음 숨부터 함께하면 돼요.',
        en: 'If you forgot the breath for a while, simply join the next one.',
      },
      'breath-steps-return-03': {
        ko: '맴도는 생각은 날숨에 실어 보내고, 숨으로 돌아오세요.',
        en: 'Breathe out any circling thought, and come back to the breath.',
      },
      'breath-steps-return-04': {
        ko: '마음이 어디를 다녀왔든, 늘 곁에 있는 숨을 만나 보세요.',
        en: 'Wherever your mind has been, rejoin the breath that is always here.',
      },
      'breath-steps-return-05': {
        ko: '마음이 앞서갔다면, 숨과 걸음 곁으로 불러 주세요.',
        en: 'If your mind has run ahead, call it back to your breath and steps.',
      },
      'breath-steps-return-06': {
        ko: '딴생각이 들어도 괜찮으니, 그저 다시 숨을 느껴 보세요.',
        en: 'It’s all right to be distracted, so simply feel the breath again.',
      },
      'breath-steps-return-07': {
        ko: '숨을 한 번 깊게 쉬며, 흩어진 마음을 다시 모아 보세요.',
        en: 'Take a deep breath, and gather your scattered attention again.',
      },
    },
  },
];

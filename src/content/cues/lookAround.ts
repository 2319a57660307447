import type { CuePool } from './cuePool';

export const LOOK_AROUND_POOLS: readonly CuePool[] = [
  {
    phase: 'lookAround',
    kind: 'guide',
    step: null,
    sentences: {
      'look-around-guide-01': {
        ko: '걸음을 조금 늦추고, 주변을 천천히 둘러보세요.',
        en: 'Ease your pace a little and take a slow look around.',
      },
      'look-around-guide-02': {
        ko: '고개를 들고, 이 길이 어디로 이어지는지 바라보세요.',
        en: 'Lift your head and see where the way ahead leads.',
      },
      'look-around-guide-03': {
        ko: '앞을 살핀 뒤, 왼쪽에 무엇이 있는지 잠깐 보세요.',
        en: 'Check the way ahead, then glance at what is on your left.',
      },
      'look-around-guide-04': {
        ko: '길이 안전하다면, 오른쪽 풍경에도 눈길을 주세요.',
        en: 'If the way is clear, give the view on your right a glance.',
      },
      'look-around-guide-05': {
        ko: '처음 온 여행자처럼 이곳을 둘러보세요.',
        en: 'Look around like a traveller who has just arrived.',
      },
      'look-around-guide-06': {
        ko: '평소라면 지나쳤을 작은 것 하나를 찾아보세요.',
        en: 'Find something small that you would usually pass by.',
      },
      'look-around-guide-07': {
        ko: '앞을 보면서, 시야를 양옆으로 넓혀 보세요.',
        en: 'Keep looking ahead, and let your view widen to both sides.',
      },
      'look-around-guide-08': {
        ko: '주변에서 가장 오래되어 보이는 것은 무엇인가요?',
        en: 'What looks like the oldest thing around you?',
      },
      'look-around-guide-09': {
        ko: '주변에서 마음에 드는 것 하나를 찾아보세요.',
        en: 'Find something around you that you like.',
      },
      'look-around-guide-10': {
        ko: '사물과 사물 사이의 빈 공간을 바라보세요.',
        en: 'Look at the empty space between things.',
      },
      'look-around-guide-11': {
        ko: '주변에 살아 있는 것이 있는지 살펴보세요.',
        en: 'See whether there is anything alive around you.',
      },
      'look-around-guide-12': {
        ko: '누군가의 손길이 닿은 흔적을 찾아보세요.',
        en: 'Look for a trace left by someone’s hands.',
      },
      'look-around-guide-13': {
        ko: '이곳에서 계절을 알려 주는 것이 있나요?',
        en: 'Is there anything here that tells you the season?',
      },
      'look-around-guide-14': {
        ko: '앞길을 확인한 뒤, 눈높이보다 조금 위를 잠깐 보세요.',
        en: 'Check the way ahead, then glance a little above eye level.',
      },
      'look-around-guide-15': {
        ko: '가까운 곳에서 먼 곳으로 시선을 천천히 옮겨 보세요.',
        en: 'Move your gaze slowly from near to far.',
      },
      'look-around-guide-16': {
        ko: '주변에 되풀이되는 모양이나 무늬가 있나요?',
        en: 'Is there a shape or pattern that repeats around you?',
      },
      'look-around-guide-17': {
        ko: '나를 둘러싼 공간은 얼마나 넓게 느껴지나요?',
        en: 'How wide does the space around you feel?',
      },
      'look-around-guide-18': {
        ko: '이곳에서는 어떤 냄새가 나는지 가만히 맡아 보세요.',
        en: 'Notice what this place smells like.',
      },
      'look-around-guide-19': {
        ko: '좋다 싫다 가리지 말고, 주변을 있는 그대로 보세요.',
        en: 'See your surroundings as they are, without liking or disliking.',
      },
      'look-around-guide-20': {
        ko: '걸어오는 동안 주변은 어떻게 달라졌나요?',
        en: 'How have your surroundings changed along the way?',
      },
      'look-around-guide-21': {
        ko: '마주치는 것마다 다정한 눈으로 바라봐 주세요.',
        en: 'Look kindly on each thing you come across.',
      },
      'look-around-guide-22': {
        ko: '지금 걷고 있는 나도 이 풍경의 일부예요.',
        en: 'You, walking here, are part of this scene too.',
      },
    },
  },
  {
    phase: 'lookAround',
    kind: 'return',
    step: null,
    sentences: {
      'look-around-return-01': {
        ko: '생각에 잠겼다면, 고개를 들고 다시 주변을 보세요.',
        en: 'If you were lost in thought, lift your head and look around again.',
      },
      'look-around-return-02': {
        ko: '마음이 안으로만 향했다면, 주변으로 넓게 열어 보세요.',
        en: 'If your mind has turned inward, open it to what is around you.',
      },
      'look-around-return-03': {
        ko: '생각하는 사이 어디까지 왔는지 주변을 둘러보세요.',
        en: 'Look around and see how far you came while you were thinking.',
      },
      'look-around-return-04': {
        ko: '풍경을 놓쳤어도 괜찮으니, 지금부터 주변을 바라보세요.',
        en: 'It’s all right if you missed the view, so just look around you now.',
      },
      'look-around-return-05': {
        ko: '마음이 떠돌 때는, 주변의 사물 하나에 눈길을 주세요.',
        en: 'When your mind roams, let your eyes find something around you.',
      },
      'look-around-return-06': {
        ko: '걱정은 잠시 접어 두고, 주변에 호기심을 가져 보세요.',
        en: 'Put worries aside for now, and be curious about what’s around you.',
      },
      'look-around-return-07': {
        ko: '딴생각이 지나갔다면, 주변 풍경에 다시 눈인사를 해 보세요.',
        en: 'As a stray thought passes, greet the world around you again.',
      },
    },
  },
];

import type { CuePool } from './cuePool';

export const HERE_NOW_POOLS: readonly CuePool[] = [
  {
    phase: 'hereNow',
    kind: 'guide',
    step: null,
    sentences: {
      'here-now-guide-01': {
        ko: '지금은 이 한 걸음이면 충분해요.',
        en: 'For now, this step is enough.',
      },
      'here-now-guide-02': {
        ko: '걸음마다 이미 도착했다고 생각해 보세요.',
        en: 'With every step, imagine that you have already arrived.',
      },
      'here-now-guide-03': {
        ko: '걸을 때는, 그저 걷고 있음을 알아차려 보세요.',
        en: 'Walk, and simply know that you are walking.',
      },
      'here-now-guide-04': {
        ko: '발과 숨과 소리를 한꺼번에 느껴 보세요.',
        en: 'Feel your feet, your breath and the sounds all at once.',
      },
      'here-now-guide-05': {
        ko: '지금은 어떤 기분으로 걷고 있나요?',
        en: 'What mood are you walking in just now?',
      },
      'here-now-guide-06': {
        ko: '어떤 감정이 찾아오든, 곁에 두고 함께 걸어 보세요.',
        en: 'Whatever feeling comes, let it walk beside you.',
      },
      'here-now-guide-07': {
        ko: '이 순간만큼은 잘하려고 애쓰지 않아도 돼요.',
        en: 'There is nothing to get right in this moment.',
      },
      'here-now-guide-08': {
        ko: '걸음에 맞춰 지금, 여기, 하고 속으로 말해 보세요.',
        en: 'In time with your steps, say “here, now” to yourself.',
      },
      'here-now-guide-09': {
        ko: '똑같은 걸음은 없으니, 매번 새롭게 디뎌 보세요.',
        en: 'No step is like the last, so take each of them afresh.',
      },
      'here-now-guide-10': {
        ko: '지금 가장 또렷하게 느껴지는 것에 머물러 보세요.',
        en: 'Stay with whatever you feel most clearly right now.',
      },
      'here-now-guide-11': {
        ko: '지금 고마운 것 하나를 마음에 담아 보세요.',
        en: 'Hold in mind something you are grateful for right now.',
      },
      'here-now-guide-12': {
        ko: '내가 편안하기를, 하고 속으로 빌어 보세요.',
        en: 'Wish quietly to yourself, “May I be at ease.”',
      },
      'here-now-guide-13': {
        ko: '이 길을 지나는 모든 이에게 평안을 빌어 주세요.',
        en: 'Wish peace to everyone who passes this way.',
      },
      'here-now-guide-14': {
        ko: '느낌이 생겨나고 바뀌고 사라지는 것을 지켜보세요.',
        en: 'Watch sensations arise, change and pass.',
      },
      'here-now-guide-15': {
        ko: '지금 모습 그대로 여기에 있어도 괜찮아요.',
        en: 'You are welcome here just as you are.',
      },
      'here-now-guide-16': {
        ko: '걸음이 저절로 이어지도록 몸에 맡겨 보세요.',
        en: 'Leave the walking to your body, and let it happen.',
      },
      'here-now-guide-17': {
        ko: '움직이는 가운데서도, 내 안의 고요를 느껴 보세요.',
        en: 'Even as you move, feel the stillness inside you.',
      },
      'here-now-guide-18': {
        ko: '이 순간의 작은 즐거움을 천천히 음미해 보세요.',
        en: 'Take time to savour some small pleasure in this moment.',
      },
      'here-now-guide-19': {
        ko: '오랜 친구와 걷듯이, 나 자신과 걸어 보세요.',
        en: 'Keep yourself company as you would an old friend.',
      },
      'here-now-guide-20': {
        ko: '서두르는 마음이 있다면, 한 박자 늦춰도 좋아요.',
        en: 'If part of you is hurrying, it’s fine to ease off a little.',
      },
      'here-now-guide-21': {
        ko: '지금 이렇게 살아 있음을 가만히 느껴 보세요.',
        en: 'Quietly feel what it is to be alive right now.',
      },
      'here-now-guide-22': {
        ko: '이 시간은 온전히 나에게 주는 선물이에요.',
        en: 'This time is a gift that is all your own.',
      },
    },
  },
  {
    phase: 'hereNow',
    kind: 'return',
    step: null,
    sentences: {
      'here-now-return-01': {
        ko: '마음이 지난 일에 가 있었다면, 지금 여기로 돌아오세요.',
        en: 'If your mind was in the past, come back to the here and now.',
      },
      'here-now-return-02': {
        ko: '다음 일은 나중에 생각하고, 지금 이 걸음에 마음을 두세요.',
        en: 'Leave what comes next for later, and be with this step now.',
      },
      'here-now-return-03': {
        ko: '생각했구나, 하고 미소 지은 뒤, 지금 이 순간을 느껴 보세요.',
        en: 'Note “thinking” with a smile, then feel this moment, here and now.',
      },
      'here-now-return-04': {
        ko: '마음이 몇 번을 달아나도, 지금 여기로 다시 오면 돼요.',
        en: 'However often your mind slips away, you can always come back here.',
      },
      'here-now-return-05': {
        ko: '딴생각은 알아차리면 충분하니, 지금 여기로 돌아오세요.',
        en: 'Noticing that you drifted is enough, so come back to the here and now.',
      },
      'here-now-return-06': {
        ko: '떠돌다 돌아온 마음을 지금 여기서 반겨 주세요.',
        en: 'Welcome your wandering mind back to the here and now.',
      },
      'here-now-return-07': {
        ko: '몸이 걷고 있는 지금 여기로, 마음도 불러 볼까요?',
        en: 'Shall we call your mind back here, where your body is walking?',
      },
    },
  },
];

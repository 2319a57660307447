import type { CuePool } from './cuePool';

export const FEET_POOLS: readonly CuePool[] = [
  {
    phase: 'feet',
    kind: 'guide',
    step: null,
    sentences: {
      'feet-guide-01': {
        ko: '뒤꿈치가 땅에 닿는 순간을 느껴 보세요.',
        en: 'Feel the moment your heel meets the ground.',
      },
      'feet-guide-02': {
        ko: '발을 디디면, 무게가 뒤꿈치에서 발끝으로 옮겨 가요.',
        en: 'As your foot lands, your weight rolls from heel to toe.',
      },
      'feet-guide-03': {
        ko: '발가락이 땅을 살짝 밀어내는 힘을 느껴 보세요.',
        en: 'Feel the small push your toes give the ground.',
      },
      'feet-guide-04': {
        ko: '발이 공중에 떠 있는 짧은 순간을 알아차려 보세요.',
        en: 'Notice the brief moment when your foot is in the air.',
      },
      'feet-guide-05': {
        ko: '몇 걸음 동안 왼발에만 마음을 두어 보세요.',
        en: 'For a few steps, attend only to your left foot.',
      },
      'feet-guide-06': {
        ko: '오른발을 들어서 내려놓기까지, 마음으로 따라가 보세요.',
        en: 'Follow your right foot from when it lifts until it lands.',
      },
      'feet-guide-07': {
        ko: '발밑이 단단한지 푹신한지 느껴 보세요.',
        en: 'Feel whether the ground underfoot is firm or soft.',
      },
      'feet-guide-08': {
        ko: '신발이 발등을 감싸는 느낌을 살펴보세요.',
        en: 'Notice how your shoe wraps the top of your foot.',
      },
      'feet-guide-09': {
        ko: '지금 발이 따뜻한지 서늘한지 살펴볼까요?',
        en: 'Do your feet feel warm or cool just now?',
      },
      'feet-guide-10': {
        ko: '땅을 어루만지듯 발을 부드럽게 디뎌 보세요.',
        en: 'Set each foot down softly, as if to soothe the ground.',
      },
      'feet-guide-11': {
        ko: '걸을 때 발목은 어떻게 움직이고 있나요?',
        en: 'How do your ankles move as you walk?',
      },
      'feet-guide-12': {
        ko: '발바닥에서 가장 세게 눌리는 곳은 어디인가요?',
        en: 'Where on your sole is the pressure strongest?',
      },
      'feet-guide-13': {
        ko: '발가락에 들어간 힘을 느슨하게 풀어 보세요.',
        en: 'If your toes are gripping, let them loosen.',
      },
      'feet-guide-14': {
        ko: '왼발과 오른발의 느낌이 어떻게 다른지 살펴보세요.',
        en: 'Notice how your left foot feels different from your right.',
      },
      'feet-guide-15': {
        ko: '두 발이 함께 땅에 닿아 있는 순간을 찾아보세요.',
        en: 'Find the instant when both feet touch the ground.',
      },
      'feet-guide-16': {
        ko: '발이 닿을 때마다 속으로 왼발, 오른발, 하고 말해 보세요.',
        en: 'As each foot lands, say “left” or “right” to yourself.',
      },
      'feet-guide-17': {
        ko: '발바닥 가운데 오목한 곳에 마음을 두어 보세요.',
        en: 'Rest your attention in the arch of your foot.',
      },
      'feet-guide-18': {
        ko: '길의 작은 굴곡을 발바닥으로 읽어 보세요.',
        en: 'Let your soles read the small bumps and dips in the ground.',
      },
      'feet-guide-19': {
        ko: '디딜 때마다 땅이 발을 받쳐 주고 있어요.',
        en: 'With every step, the ground is there to hold your foot.',
      },
      'feet-guide-20': {
        ko: '보폭을 조금 줄이고, 발의 감각을 자세히 느껴 보세요.',
        en: 'Shorten your stride a little and feel your feet in finer detail.',
      },
      'feet-guide-21': {
        ko: '시선은 앞에 두고, 발은 느낌으로만 살펴보세요.',
        en: 'Keep your eyes ahead, and follow your feet by feel alone.',
      },
      'feet-guide-22': {
        ko: '여기까지 데려다준 두 발에 고마움을 전해 보세요.',
        en: 'Offer some thanks to the feet that have carried you this far.',
      },
    },
  },
  {
    phase: 'feet',
    kind: 'return',
    step: null,
    sentences: {
      'feet-return-01': {
        ko: '생각이 멀리 갔다면, 발바닥의 감각으로 돌아오세요.',
        en: 'If your thoughts have wandered, come back to the feel of your soles.',
      },
      'feet-return-02': {
        ko: '잠깐 놓쳤더라도, 다음 걸음에서 다시 발을 느끼면 돼요.',
        en: 'If you lose track, just feel your foot again on the next step.',
      },
      'feet-return-03': {
        ko: '머릿속이 분주할 때는 발밑의 감각에 기대어 보세요.',
        en: 'When your head is busy, lean on the feeling under your feet.',
      },
      'feet-return-04': {
        ko: '떠오른 생각은 그대로 두고, 발이 닿는 느낌으로 돌아오세요.',
        en: 'Let that thought be, and return to the touch of your feet.',
      },
      'feet-return-05': {
        ko: '마음이 어디에 있었는지 알아차리고, 다시 발을 느껴 보세요.',
        en: 'Notice where your mind has been, then feel your feet again.',
      },
      'feet-return-06': {
        ko: '생각하는 동안에도 걷고 있던 두 발을 다시 만나 보세요.',
        en: 'Come back to your feet, which kept walking while you were thinking.',
      },
      'feet-return-07': {
        ko: '처음 걷는 것처럼, 발의 느낌부터 새로 시작해 볼까요?',
        en: 'Shall we start afresh with your feet, as if new to walking?',
      },
    },
  },
];

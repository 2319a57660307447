import type { CuePool } from './cuePool';

export const SOUND_SIGHT_POOLS: readonly CuePool[] = [
  {
    phase: 'soundSight',
    kind: 'guide',
    step: null,
    sentences: {
      'sound-sight-guide-01': {
        ko: '가장 가까이에서 나는 소리를 들어 보세요.',
        en: 'Listen to the sound that is closest to you.',
      },
      'sound-sight-guide-02': {
        ko: '저 멀리서 들려오는 소리에 귀 기울여 보세요.',
        en: 'Listen for a sound that comes from far away.',
      },
      'sound-sight-guide-03': {
        ko: '내 발소리가 어떻게 들리는지 들어 보세요.',
        en: 'Hear what your own footsteps sound like.',
      },
      'sound-sight-guide-04': {
        ko: '소리에 이름을 붙이지 말고, 그냥 들어 보세요.',
        en: 'Simply hear each sound, without giving it a name.',
      },
      'sound-sight-guide-05': {
        ko: '소리 하나가 생겨났다 사라질 때까지 들어 보세요.',
        en: 'Stay with a sound from when it begins until it fades.',
      },
      'sound-sight-guide-06': {
        ko: '소리와 소리 사이의 조용한 틈을 찾아보세요.',
        en: 'Find the quiet gaps between sounds.',
      },
      'sound-sight-guide-07': {
        ko: '등 뒤에서는 어떤 소리가 들려오나요?',
        en: 'What can you hear behind you?',
      },
      'sound-sight-guide-08': {
        ko: '높은 소리와 낮은 소리를 가려 들어 보세요.',
        en: 'Pick out the high sounds from the low ones.',
      },
      'sound-sight-guide-09': {
        ko: '끊이지 않고 이어지는 소리가 있는지 들어 보세요.',
        en: 'Listen for a sound that goes on without a break.',
      },
      'sound-sight-guide-10': {
        ko: '반가운 소리도 거슬리는 소리도 똑같이 맞아 주세요.',
        en: 'Give pleasant and grating sounds the same welcome.',
      },
      'sound-sight-guide-11': {
        ko: '찾아 나서지 않아도 소리는 저절로 귀에 와 닿아요.',
        en: 'You needn’t go after sounds; they reach your ears by themselves.',
      },
      'sound-sight-guide-12': {
        ko: '들리는 모든 소리를 하나의 음악처럼 들어 보세요.',
        en: 'Hear all the sounds together, like a piece of music.',
      },
      'sound-sight-guide-13': {
        ko: '지금 가장 먼저 눈에 들어오는 색은 무엇인가요?',
        en: 'Which colour catches your eye first?',
      },
      'sound-sight-guide-14': {
        ko: '앞에 보이는 밝은 곳과 어두운 곳을 살펴보세요.',
        en: 'Notice what is lighter and what is darker ahead of you.',
      },
      'sound-sight-guide-15': {
        ko: '눈앞에서 곧은 선과 둥근 선을 찾아보세요.',
        en: 'Look for straight lines and curves in front of you.',
      },
      'sound-sight-guide-16': {
        ko: '눈에 힘을 빼고, 보이는 것을 그대로 받아들여 보세요.',
        en: 'Relax your eyes and take in whatever is there to see.',
      },
      'sound-sight-guide-17': {
        ko: '걸을수록 앞의 풍경이 다가오는 것을 지켜보세요.',
        en: 'Watch the view come toward you as you walk.',
      },
      'sound-sight-guide-18': {
        ko: '움직이는 것과 멈춰 있는 것을 함께 바라보세요.',
        en: 'See what is moving and what is still, both at once.',
      },
      'sound-sight-guide-19': {
        ko: '눈에 보이는 것들이 매끈한지 거친지 살펴보세요.',
        en: 'Notice which things look smooth and which look rough.',
      },
      'sound-sight-guide-20': {
        ko: '같은 색 안에서도 짙고 옅은 차이를 찾아보세요.',
        en: 'Look for deeper and paler shades within the same colour.',
      },
      'sound-sight-guide-21': {
        ko: '들리는 소리가 어디에서 오는지 눈으로 찾아보세요.',
        en: 'Let your eyes find where a sound is coming from.',
      },
      'sound-sight-guide-22': {
        ko: '눈과 귀를 함께 열어 두고 걸어 보세요.',
        en: 'Walk with your eyes and ears open together.',
      },
    },
  },
  {
    phase: 'soundSight',
    kind: 'return',
    step: null,
    sentences: {
      'sound-sight-return-01': {
        ko: '생각에 빠져 있었다면, 들리는 소리로 돌아오세요.',
        en: 'If you were deep in thought, come back to the sounds you hear.',
      },
      'sound-sight-return-02': {
        ko: '마음속 이야기가 길어졌다면, 바깥 소리를 들어 보세요.',
        en: 'If the story in your head has run on, listen to the sounds outside.',
      },
      'sound-sight-return-03': {
        ko: '다음에 들리는 소리를 돌아오라는 종소리로 삼아 보세요.',
        en: 'Let the next sound be a bell that calls you back.',
      },
      'sound-sight-return-04': {
        ko: '생각도 소리처럼 왔다가 가도록 두세요.',
        en: 'Let thoughts come and go, the way sounds do.',
      },
      'sound-sight-return-05': {
        ko: '잠시 멍해졌다면, 눈앞의 풍경을 새롭게 바라보세요.',
        en: 'If you drifted off for a moment, see the view ahead afresh.',
      },
      'sound-sight-return-06': {
        ko: '머릿속 장면에서 나와, 눈앞에 보이는 색을 만나 보세요.',
        en: 'Step out of the scene in your head and see the colours before you.',
      },
      'sound-sight-return-07': {
        ko: '마음이 먼 곳에 있었다면, 소리와 풍경 곁으로 데려오세요.',
        en: 'If your mind was far away, bring it back to sounds and sights.',
      },
    },
  },
];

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
        ko: '지금 내 발소리는 어떻게 들리나요?',
        en: 'What do your own footsteps sound like just now?',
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
        ko: '높은 소리와 낮은 소리를 구분해 보세요.',
        en: 'Pick out the high sounds from the low ones.',
      },
      'sound-sight-guide-09': {
        ko: '끊이지 않고 이어지는 소리도 있나요?',
        en: 'Is there a sound that goes on without a break?',
      },
      'sound-sight-guide-10': {
        ko: '반가운 소리도 거슬리는 소리도 똑같이 맞이해 주세요.',
        en: 'Give pleasant and grating sounds the same welcome.',
      },
      'sound-sight-guide-11': {
        ko: '찾아 나서지 않아도, 소리는 저절로 들려와요.',
        en: 'There’s no need to search for sounds, as they come to you.',
      },
      'sound-sight-guide-12': {
        ko: '주변의 모든 소리를 음악처럼 감상해 보세요.',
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
        ko: '눈에서 힘을 빼고, 부드러운 시선으로 앞을 바라보세요.',
        en: 'Relax your eyes and look ahead with a soft gaze.',
      },
      'sound-sight-guide-17': {
        ko: '걸을 때마다 조금씩 다가오는 풍경을 지켜보세요.',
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
        ko: '같은 색이라도, 어디가 짙고 어디가 옅은가요?',
        en: 'Within a single colour, where is it deeper and where paler?',
      },
      'sound-sight-guide-21': {
        ko: '앞쪽에서 소리가 나면, 그곳에 잠깐 눈길을 주세요.',
        en: 'When you hear a sound ahead, glance at where it comes from.',
      },
      'sound-sight-guide-22': {
        ko: '눈과 귀를 함께 열어 두고 걸어 보세요.',
        en: 'Keep both your eyes and your ears open as you walk.',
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
        ko: '들려오는 소리를 종소리 삼아, 마음을 다시 불러오세요.',
        en: 'Let the next sound be a bell that calls you back.',
      },
      'sound-sight-return-04': {
        ko: '생각은 지나가게 두고, 다시 소리에 귀 기울여 보세요.',
        en: 'Let your thoughts pass, and listen again to the sounds around you.',
      },
      'sound-sight-return-05': {
        ko: '잠시 멍해졌다면, 눈앞의 풍경을 새롭게 바라보세요.',
        en: 'If you drifted off for a moment, see the view ahead afresh.',
      },
      'sound-sight-return-06': {
        ko: '머릿속 장면은 내려놓고, 눈앞의 색을 다시 살펴보세요.',
        en: 'Set aside the scene in your head and see the colours before you.',
      },
      'sound-sight-return-07': {
        ko: '멀리 가 있던 마음을 이곳의 소리와 풍경으로 데려오세요.',
        en: 'Bring your mind back from far away to the sights and sounds here.',
      },
    },
  },
];

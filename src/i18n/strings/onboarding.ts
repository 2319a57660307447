const en = {
  progress: 'Step {{pageNumber}} of {{pageCount}}',
  continue: 'Continue',
  privacy: 'How your data is handled',
  allow: 'Allow',
  later: 'Later',
  safety: {
    title: 'Before you walk',
    surroundings: {
      title: 'Mind your surroundings',
      body: 'Watch for traffic. Keep the volume low near roads and crowds.',
    },
    medical: { title: 'Not a medical device', body: 'Osol cannot diagnose or treat.' },
    storage: { title: 'Your walks stay on this phone', body: 'No account, no ads, no tracking.' },
  },
  health: {
    title: 'Save to {{healthStore}}',
    workout: { title: 'A walking workout', body: 'When and where you walked.' },
    mindful: { title: 'Mindful minutes', body: 'For walks of 5 minutes or more.' },
    choice: { title: 'Always your choice', body: 'Turn it off in Settings at any time.' },
  },
  location: {
    title: 'Draw your route',
    route: { title: 'See where you walked', body: 'Your report shows your route.' },
    duringWalk: {
      title: 'Only during a walk',
      body: 'Even while the screen is locked.',
    },
    storage: { title: 'Never sent to us', body: 'Your route is saved on this phone.' },
  },
  motion: {
    title: 'Count your steps',
    steps: { title: 'Steps in your report', body: "From your phone's motion sensor." },
    goals: { title: 'Nothing to chase', body: 'No goals, no streaks, no scores.' },
    choice: { title: 'Guidance works either way', body: 'You can allow it later in Settings.' },
  },
};

const ko: typeof en = {
  progress: '{{pageCount}}단계 중 {{pageNumber}}단계',
  continue: '계속',
  privacy: '내 데이터는 어떻게 쓰이나요?',
  allow: '허용',
  later: '나중에',
  safety: {
    title: '걷기 전에',
    surroundings: {
      title: '주변을 늘 살펴 주세요',
      body: '차를 조심하고, 찻길이나 붐비는 곳에서는 소리를 낮춰 주세요.',
    },
    medical: { title: '의료 기기가 아니에요', body: '오솔은 진단이나 치료를 하지 않아요.' },
    storage: { title: '기록은 이 휴대폰에만 남아요', body: '계정도, 광고도, 추적도 없어요.' },
  },
  health: {
    title: '{{healthStore}}에 저장하기',
    workout: { title: '걷기 운동', body: '걸은 시간과 경로를 저장해요.' },
    mindful: { title: '마음 챙기기 시간', body: '5분 이상 걸었을 때 함께 저장해요.' },
    choice: { title: '원할 때만 저장해요', body: '설정에서 언제든 끌 수 있어요.' },
  },
  location: {
    title: '걸은 길 그리기',
    route: { title: '지나온 길을 돌아봐요', body: '걷고 나면 기록에 경로를 그려 드려요.' },
    duringWalk: {
      title: '걷는 동안에만 위치를 써요',
      body: '화면이 잠겨 있어도 이어서 기록해요.',
    },
    storage: { title: '서버로 보내지 않아요', body: '경로는 이 휴대폰에 저장돼요.' },
  },
  motion: {
    title: '걸음 수 세기',
    steps: { title: '걸음 수를 기록에 남겨요', body: '휴대폰의 동작 센서로 걸음을 세어요.' },
    goals: { title: '채워야 할 목표는 없어요', body: '연속 기록도, 점수도 없어요.' },
    choice: { title: '허용하지 않아도 괜찮아요', body: '나중에 설정에서 허용할 수 있어요.' },
  },
};

export const onboarding = { en, ko };

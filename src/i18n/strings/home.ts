const en = {
  title: 'One step\nat a time',
  start: 'Start',
  history: 'History',
  settings: 'Settings',
  length: {
    label: 'Walk length',
    unit: 'min',
    minutesLabel: '{{minutes}} min',
    open: 'open',
    openLabel: 'Open walk, with no set length',
  },
  guidance: {
    label: 'Guidance',
    chipLabel: 'Guidance: {{spacing}}',
    sheetTitle: 'Guidance',
    sheetSubtitle: 'How often a sentence is spoken',
    spacingLabel: 'Guidance spacing',
  },
  spacings: { frequent: 'Frequent', normal: 'Normal', sparse: 'Sparse' },
  spacingCaptions: {
    frequent: 'About every 30 seconds',
    normal: 'About once a minute',
    sparse: 'About every 2 minutes',
  },
  music: {
    open: 'Open {{playlist}} in your music app',
    change: 'Change music: {{selection}}',
    sheetTitle: 'Music for your walk',
    sheetSubtitle: 'Opens in your music app',
    playlistLabel: 'Playlist',
    backgroundSound: 'Sound: {{name}}',
  },
  playlists: {
    piano: 'Peaceful Piano',
    nature: 'Nature Sounds',
    ambient: 'Ambient Relaxation',
    guitar: 'Peaceful Guitar',
    meditation: 'Peaceful Meditation',
  },
};

const ko: typeof en = {
  title: '오늘도, 한 걸음씩',
  start: '걷기 시작',
  history: '기록',
  settings: '설정',
  length: {
    label: '걷는 시간',
    unit: '분',
    minutesLabel: '{{minutes}}분',
    open: '자유',
    openLabel: '자유 걷기, 정해진 시간 없음',
  },
  guidance: {
    label: '안내 간격',
    chipLabel: '안내 간격: {{spacing}}',
    sheetTitle: '안내',
    sheetSubtitle: '문장을 얼마나 자주 들려 드릴까요?',
    spacingLabel: '안내 간격',
  },
  spacings: { frequent: '자주', normal: '보통', sparse: '가끔' },
  spacingCaptions: {
    frequent: '약 30초마다',
    normal: '약 1분마다',
    sparse: '약 2분마다',
  },
  music: {
    open: '음악 앱에서 {{playlist}} 열기',
    change: '음악 바꾸기: {{selection}}',
    sheetTitle: '걸으며 들을 음악',
    sheetSubtitle: '음악 앱에서 열려요',
    playlistLabel: '플레이리스트',
    backgroundSound: '배경 소리: {{name}}',
  },
  playlists: {
    piano: '평온한 피아노',
    nature: '자연의 소리',
    ambient: '편안한 앰비언트',
    guitar: '평온한 기타',
    meditation: '고요한 명상',
  },
};

export const home = { en, ko };

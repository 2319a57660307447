const en = {
  title: 'History',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  plannedWalk: '{{minutes}} min walk',
  openWalk: 'Open walk',
  interrupted: 'Interrupted',
  unsaved: 'Not saved yet',
  mood: 'Mood: {{mood}}',
  empty: {
    title: 'No walks yet.',
    message: 'Your walks will appear here.',
    action: 'Take a walk',
  },
  loadFailure: {
    title: "Couldn't load your walks",
    message: 'Nothing was deleted.\nPlease try again.',
  },
};

const ko: typeof en = {
  title: '기록',
  today: '오늘',
  yesterday: '어제',
  dayAndTime: '{{day}} {{time}}',
  plannedWalk: '{{minutes}}분 걷기',
  openWalk: '자유 걷기',
  interrupted: '중단됨',
  unsaved: '저장 안 됨',
  mood: '기분: {{mood}}',
  empty: {
    title: '아직 걸은 기록이 없어요.',
    message: '걷고 나면 여기에 기록이 남아요.',
    action: '걸으러 가기',
  },
  loadFailure: {
    title: '기록을 불러오지 못했어요',
    message: '기록은 그대로 있어요.\n다시 시도해 주세요.',
  },
};

export const history = { en, ko };

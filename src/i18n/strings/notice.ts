const en = {
  channelName: 'Walk in progress',
  running: {
    title: 'Your walk is still running',
    body: 'Guidance continues while the screen is locked.',
  },
  paused: {
    title: 'Your walk is paused',
    body: 'Open Osol when you are ready to continue.',
  },
  route: {
    title: 'Recording your route',
    body: 'It stays on this phone.',
  },
};

const ko: typeof en = {
  channelName: '진행 중인 걷기',
  running: {
    title: '걷기 명상이 이어지고 있어요',
    body: '화면이 잠겨도 안내는 계속돼요.',
  },
  paused: {
    title: '걷기를 잠시 멈췄어요',
    body: '이어서 걸으려면 오솔을 열어 주세요.',
  },
  route: {
    title: '걸은 길을 기록하고 있어요',
    body: '경로는 이 휴대폰에만 저장돼요.',
  },
};

export const notice = { en, ko };

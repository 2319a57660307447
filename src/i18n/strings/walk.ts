const en = {
  hold: {
    label: 'Pause',
    caption: 'Hold to pause',
    hint: 'Keep holding until the ring fills',
  },
  pause: {
    overline: 'Paused',
    title: 'Take your time.',
    reasons: {
      headphones: 'Your headphones disconnected, so the walk is waiting for you.',
      relaunch: 'Osol closed during your walk.\nYou can pick up where you left off.',
    },
    restHeading: 'Rest with your breath',
    restMinutes: '{{minutes}} min',
    restLabel: 'Rest for {{minutes}} min',
    resume: 'Resume',
    end: 'End walk',
    endWithClosing: 'A short closing comes first',
    endAtOnce: 'Saves and ends right away',
  },
  rest: {
    inhale: 'Breathe in',
    exhale: 'Breathe out',
    progress: 'Breath {{current}} of {{total}}',
    skip: 'Skip',
  },
};

const ko: typeof en = {
  hold: {
    label: '잠시 멈추기',
    caption: '길게 눌러 잠시 멈추기',
    hint: '원이 다 찰 때까지 눌러 주세요',
  },
  pause: {
    overline: '잠시 멈춤',
    title: '천천히 해도 괜찮아요.',
    reasons: {
      headphones: '이어폰 연결이 끊어져서 잠시 멈췄어요.',
      relaunch: '걷는 도중에 오솔이 종료됐어요.\n멈춘 곳에서 이어 걸을 수 있어요.',
    },
    restHeading: '숨 고르며 쉬기',
    restMinutes: '{{minutes}}분',
    restLabel: '{{minutes}}분 쉬기',
    resume: '이어 걷기',
    end: '걷기 마치기',
    endWithClosing: '짧은 마무리 안내 뒤에 끝나요',
    endAtOnce: '기록을 저장하고 바로 끝나요',
  },
  rest: {
    inhale: '들이쉬어요',
    exhale: '내쉬어요',
    progress: '호흡 {{total}}번 중 {{current}}번째',
    skip: '건너뛰기',
  },
};

export const walk = { en, ko };

const en = {
  title: 'Settings',
  sections: {
    guidance: 'Guidance',
    health: 'Health',
    permissions: 'Permissions',
    privacy: 'Privacy',
    about: 'About',
  },
  voiceVolume: 'Voice volume',
  musicLevel: {
    label: 'Music level during guidance',
    caption:
      'Background sound drops to this level. Your phone decides how far music from other apps drops. At full, neither does.',
  },
  haptics: 'Haptics',
  healthWrite: {
    label: 'Save to {{healthStore}}',
    caption: 'Workout, route and mindful minutes',
    needsPermission: 'Nothing is saved until you allow it below',
    unavailable: 'Not available on this phone',
  },
  heartRateLimit: {
    label: 'Heart-rate limit',
    value: '{{bpm}} bpm',
    subtitle: 'If your heart rate stays above this for 20 seconds, Osol asks you to slow down.',
    note: "This isn't medical advice. If you have a heart condition, ask your doctor which limit suits you.",
    done: 'Done',
  },
  permissions: {
    names: { location: 'Location', motion: 'Motion', notifications: 'Notifications' },
    statuses: {
      granted: 'Allowed',
      requestable: 'Allow',
      blocked: 'Off in phone settings',
      unavailable: 'Not available',
    },
    note: 'All are optional. Location draws your route, and motion counts your steps.',
    noteWithNotifications:
      'All are optional. Location draws your route, motion counts your steps, and a notification shows that a walk is still running.',
  },
  statistics: {
    label: 'Anonymous statistics',
    caption: 'Only duration and rest count',
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      "This removes every walk and your paired device, and resets every setting except data sharing. You can't undo this. Entries in {{healthStore}} remain.",
    confirm: 'Delete everything',
  },
};

const ko: typeof en = {
  title: '설정',
  sections: {
    guidance: '안내',
    health: '건강',
    permissions: '권한',
    privacy: '개인정보',
    about: '앱 정보',
  },
  voiceVolume: '목소리 크기',
  musicLevel: {
    label: '안내 중 음악 크기',
    caption:
      '오솔의 배경 소리는 이 크기로 줄어요. 다른 앱의 음악은 휴대폰이 정한 만큼 줄고, 끝까지 올리면 줄지 않아요.',
  },
  haptics: '진동',
  healthWrite: {
    label: '{{healthStore}}에 저장',
    caption: '걷기 운동, 경로, 마음 챙기기 시간',
    needsPermission: '아래에서 권한을 허용해야 저장돼요',
    unavailable: '이 휴대폰에서는 사용할 수 없어요',
  },
  heartRateLimit: {
    label: '심박수 상한',
    value: '{{bpm}} bpm',
    subtitle: '심박수가 20초 동안 이보다 높으면 천천히 걷도록 알려 드려요.',
    note: '의학적 조언이 아니에요. 심장 질환이 있다면 알맞은 상한을 의사와 상의해 주세요.',
    done: '완료',
  },
  permissions: {
    names: { location: '위치', motion: '동작', notifications: '알림' },
    statuses: {
      granted: '허용됨',
      requestable: '허용하기',
      blocked: '휴대폰 설정에서 꺼짐',
      unavailable: '사용할 수 없음',
    },
    note: '모두 선택 사항이에요. 위치로 걸은 길을 그리고, 동작으로 걸음을 세어요.',
    noteWithNotifications:
      '모두 선택 사항이에요. 위치로 걸은 길을 그리고, 동작으로 걸음을 세고, 알림으로 걷는 중임을 알려 드려요.',
  },
  statistics: {
    label: '익명 통계',
    caption: '걷기 시간과 휴식 횟수만 보내요',
  },
  deleteAll: {
    label: '모든 데이터 삭제',
    title: '모든 데이터를 삭제할까요?',
    message:
      '모든 걷기 기록과 연결한 기기를 지우고, 데이터 공유를 제외한 설정을 초기화해요. 되돌릴 수 없어요. {{healthStore}}에 저장된 기록은 그대로 남아요.',
    confirm: '모두 삭제',
  },
};

export const settings = { en, ko };

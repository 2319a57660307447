const en = {
  safety: {
    title: 'Safety',
    lead: 'Walk with your eyes open. The world around you comes before any guidance.',
    surroundings: {
      title: 'Mind your surroundings',
      body: 'Watch for traffic, bicycles and uneven ground. When Osol asks you to stop, do so only where it is safe.',
    },
    volume: {
      title: 'Keep the volume low',
      body: 'Near roads and crowds, keep the voice and your music quiet enough to hear what is around you.',
    },
    body: {
      title: 'Listen to your body',
      body: 'Stop if you feel dizzy, short of breath or distressed. For chest pain, call emergency services.',
    },
    medical: {
      title: 'Not a medical device',
      body: 'Osol cannot diagnose or treat anything. Its heart-rate check is a reminder about pace, and it can be late or wrong.',
    },
    script: {
      title: 'Written by an AI model',
      body: 'An AI language model wrote the guidance, and the built-in voice is synthesized. Skip anything that does not suit you.',
    },
  },
  privacy: {
    title: 'Privacy policy',
    lead: 'Osol has no account, no ads and no tracking.',
    storage: {
      title: 'Your walks stay on this phone',
      body: 'Routes, steps, heart rate, moods, notes and settings are stored only here. They are left out of cloud backups, so they do not move to a new phone.',
    },
    sensors: {
      title: 'Sensors, only during a walk',
      body: 'Location draws your route and motion counts your steps. Heart rate comes from your Apple Watch or the Bluetooth device you choose. All are optional.',
    },
    health: {
      title: '{{healthStore}}',
      body: 'If you allow it, Osol writes each walk there as a workout with its route, plus mindful minutes for walks of 5 minutes or more. It reads none of your past records. That app has its own sharing and backup settings.',
    },
    statistics: {
      title: 'Anonymous statistics',
      body: 'While this setting is on, Osol can send three things after a walk: the length you chose, a range for the time you walked, and how many rests you took. Like any request, it shows your IP address to the server, but it carries no name or identifier. Location, steps, heart rate, moods and notes are never sent.',
    },
    music: {
      title: 'Music',
      body: 'The music button opens Spotify, where its own privacy policy applies. Osol passes it only the link to the playlist.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Delete one walk in History, or all of them in Settings. Entries in {{healthStore}} remain until you delete them there.',
    },
  },
  licences: {
    title: 'Licences',
    lead: 'An AI language model wrote the guidance. The built-in voice is synthesized with eSpeak NG, and the background sounds are generated too.',
    sections: { fonts: 'Fonts', icons: 'Icons', libraries: 'Open-source libraries' },
    libraryCount_one: '{{count}} library',
    libraryCount_other: '{{count}} libraries',
  },
};

const ko: typeof en = {
  safety: {
    title: '안전 안내',
    lead: '눈을 뜨고 걸어 주세요. 어떤 안내보다 주변을 살피는 일이 먼저예요.',
    surroundings: {
      title: '주변을 늘 살펴 주세요',
      body: '차와 자전거, 고르지 않은 길을 조심해 주세요. 멈추라는 안내가 나와도 안전한 곳에서만 멈춰 주세요.',
    },
    volume: {
      title: '소리는 작게 들어 주세요',
      body: '찻길이나 붐비는 곳에서는 주변 소리가 들릴 만큼 목소리와 음악을 낮춰 주세요.',
    },
    body: {
      title: '몸의 신호를 따라 주세요',
      body: '어지럽거나 숨이 차거나 마음이 힘들면 멈춰 주세요. 가슴이 아프면 바로 응급 구조를 요청해 주세요.',
    },
    medical: {
      title: '의료 기기가 아니에요',
      body: '오솔은 진단이나 치료를 하지 않아요. 심박수 확인은 속도를 돌아보게 하는 알림일 뿐이고, 늦거나 틀릴 수 있어요.',
    },
    script: {
      title: 'AI 모델이 쓴 안내예요',
      body: '안내 문장은 AI 언어 모델이 썼고, 기본 목소리는 합성 음성이에요. 나에게 맞지 않는 안내는 흘려보내도 괜찮아요.',
    },
  },
  privacy: {
    title: '개인정보 처리방침',
    lead: '오솔에는 계정도, 광고도, 추적도 없어요.',
    storage: {
      title: '기록은 이 휴대폰에만 남아요',
      body: '경로, 걸음 수, 심박수, 기분, 메모와 설정은 이 휴대폰에만 저장돼요. 클라우드 백업에서도 빠지기 때문에 새 휴대폰으로 옮겨지지 않아요.',
    },
    sensors: {
      title: '센서는 걷는 동안에만 써요',
      body: '위치로 경로를 그리고, 동작 센서로 걸음을 세어요. 심박수는 Apple Watch나 직접 고른 블루투스 기기에서 받아요. 모두 선택 사항이에요.',
    },
    health: {
      title: '{{healthStore}}',
      body: '허용하면 걷기 운동과 경로를 저장하고, 5분 이상 걸었을 때는 마음 챙기기 시간도 저장해요. 지난 건강 기록은 읽지 않아요. 저장된 기록은 그 앱의 공유와 백업 설정을 따라요.',
    },
    statistics: {
      title: '익명 통계',
      body: '이 설정이 켜져 있으면 걷기가 끝난 뒤 선택한 걷기 시간, 실제로 걸은 시간의 범위, 휴식 횟수를 보낼 수 있어요. 여느 인터넷 요청처럼 서버에 IP 주소가 보이지만, 이름이나 식별자는 담지 않아요. 위치, 걸음 수, 심박수, 기분, 메모는 보내지 않아요.',
    },
    music: {
      title: '음악',
      body: '음악 버튼을 누르면 Spotify가 열리고, 그곳에서는 Spotify의 개인정보 처리방침이 적용돼요. 오솔은 플레이리스트 링크만 전달해요.',
    },
    deletion: {
      title: '데이터 삭제',
      body: '기록에서 하나씩 지우거나 설정에서 한꺼번에 지울 수 있어요. {{healthStore}}에 저장된 기록은 그 앱에서 지울 때까지 남아요.',
    },
  },
  licences: {
    title: '라이선스',
    lead: '안내 문장은 AI 언어 모델이 썼어요. 기본 목소리는 eSpeak NG로 합성했고, 배경 소리도 합성한 소리예요.',
    sections: { fonts: '글꼴', icons: '아이콘', libraries: '오픈 소스 라이브러리' },
    libraryCount_one: '{{count}}개',
    libraryCount_other: '{{count}}개',
  },
};

export const information = { en, ko };

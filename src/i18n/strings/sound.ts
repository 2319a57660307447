const en = {
  listen: 'Listen: {{name}}',
  stop: 'Stop: {{name}}',
  playing: 'Playing…',
  sampleFailures: {
    speechFailed: "This voice didn't start, so the built-in voice played instead.",
    clipFailed: "Couldn't play the sample. Please try again.",
    callActive: 'You can listen once your call ends.',
  },
  voice: {
    title: 'Voice',
    subtitle: 'Every voice works without the internet.',
    names: {
      builtIn: 'Built-in Korean',
      phoneKorean: "Phone's Korean",
      phoneEnglish: "Phone's English",
    },
    captions: {
      builtIn: 'Comes with Osol',
      phoneKorean: 'Often sounds more natural',
      phoneEnglish: 'The same guidance, in English',
    },
    checking: 'Checking your phone…',
    notInstalled: 'Not installed',
    unknown: "Couldn't check",
    uninstalled: 'No longer installed. The built-in voice plays instead.',
    checkFailed: {
      title: "Couldn't check your phone's voices",
      message: 'The built-in voice always works.',
    },
    install: {
      title: 'To add a voice',
      ios: 'In Settings, open Accessibility, Read & Speak (or Spoken Content), then Voices, and download one. It appears here when you come back.',
      android:
        "Search your phone's Settings for “text-to-speech”, choose Google's engine and install its voice data. It appears here when you come back.",
    },
  },
  background: {
    title: 'Background sound',
    description:
      'Hear this instead of a playlist. It plays as you walk, needs no internet, and softens for the voice.',
    names: { off: 'Off', wind: 'Wind', rain: 'Rain', waves: 'Waves' },
    captions: {
      off: 'Your music, or quiet',
      wind: 'A soft breeze',
      rain: 'Light and steady',
      waves: 'A slow shore',
    },
  },
};

const ko: typeof en = {
  listen: '{{name}} 들어 보기',
  stop: '{{name}} 그만 듣기',
  playing: '재생 중…',
  sampleFailures: {
    speechFailed: '이 목소리가 나오지 않아 기본 목소리로 들려 드렸어요.',
    clipFailed: '재생하지 못했어요. 다시 시도해 주세요.',
    callActive: '통화가 끝나면 들어 볼 수 있어요.',
  },
  voice: {
    title: '목소리',
    subtitle: '모든 목소리는 인터넷 없이 들을 수 있어요.',
    names: {
      builtIn: '기본 한국어',
      phoneKorean: '휴대폰 한국어',
      phoneEnglish: '휴대폰 영어',
    },
    captions: {
      builtIn: '오솔에 담긴 목소리',
      phoneKorean: '대체로 더 자연스러워요',
      phoneEnglish: '같은 안내를 영어로 들어요',
    },
    checking: '휴대폰에서 찾는 중…',
    notInstalled: '설치되어 있지 않아요',
    unknown: '확인하지 못했어요',
    uninstalled: '휴대폰에서 지워져 기본 목소리로 안내해요.',
    checkFailed: {
      title: '휴대폰 목소리를 확인하지 못했어요',
      message: '기본 목소리는 언제든 들을 수 있어요.',
    },
    install: {
      title: '목소리를 추가하려면',
      ios: '설정에서 손쉬운 사용, 읽기 및 말하기(또는 콘텐츠 말하기), 음성을 차례로 열고 내려받아 주세요. 돌아오면 여기에 나타나요.',
      android:
        '휴대폰 설정에서 “TTS”나 “글자 읽어주기”를 검색해 Google 엔진을 고르고 음성 데이터를 설치해 주세요. 돌아오면 여기에 나타나요.',
    },
  },
  background: {
    title: '배경 소리',
    description:
      '플레이리스트 대신 들어 보세요. 걷는 동안 인터넷 없이 흐르고, 안내가 나올 때는 작아져요.',
    names: { off: '없음', wind: '바람', rain: '비', waves: '파도' },
    captions: {
      off: '내 음악을 듣거나 조용히 걸어요',
      wind: '부드러운 산들바람',
      rain: '잔잔한 빗소리',
      waves: '느긋한 물결 소리',
    },
  },
};

export const sound = { en, ko };

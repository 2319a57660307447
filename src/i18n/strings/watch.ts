const en = {
  title: 'Watch',
  subtitle: 'Get a reminder to slow down when your heart rate is high.',
  notConnected: 'Not connected',
  appleWatch: {
    name: 'Apple Watch',
    use: 'Use Apple Watch',
    installed: 'Starts with each walk and ends any other workout on the watch',
    notInstalled: 'Install Osol from the Watch app on your iPhone first',
  },
  sensorHeading: 'Bluetooth watch or strap',
  unnamedSensor: 'Heart-rate sensor',
  search: 'Search for devices',
  searchAgain: 'Search again',
  openSettings: 'Open settings',
  forget: 'Forget this device',
  states: {
    idle: {
      title: 'Add a device',
      message: 'Put it on. On a watch, turn on heart-rate broadcast.',
    },
    searching: {
      title: 'Searching',
      message: 'Keep your device on and close to the phone.',
    },
    found: {
      title: 'Choose your device',
      message: 'Osol connects only to the one you choose.',
    },
    noneFound: {
      title: 'No devices found',
      message:
        'Check that it is broadcasting and that no other app is using it. Galaxy Watch needs a broadcast app.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn it on and the search will start.',
    },
    permissionRefused: {
      title: "Bluetooth isn't allowed",
      message: "Allow Osol to find nearby devices in your phone's settings.",
    },
    unavailable: {
      title: "Couldn't use Bluetooth",
      message: 'Turn Bluetooth off and on, then search again.',
    },
    connecting: {
      title: 'Connecting',
      message: '{{name}}',
    },
    failed: {
      title: "Couldn't connect",
      message: 'Bring {{name}} closer, and close other apps that use it.',
    },
    connected: {
      title: '{{name}}',
      message: 'Connected. Osol reads it only while you walk.',
    },
  },
};

const ko: typeof en = {
  title: '워치',
  subtitle: '심박수가 높으면 천천히 걷도록 알려 드려요.',
  notConnected: '연결 안 됨',
  appleWatch: {
    name: 'Apple Watch',
    use: 'Apple Watch 사용',
    installed: '걷기를 시작하면 함께 켜지고, 워치에서 하던 운동은 종료돼요',
    notInstalled: 'iPhone의 Watch 앱에서 오솔을 먼저 설치해 주세요',
  },
  sensorHeading: '블루투스 워치·심박 벨트',
  unnamedSensor: '심박 센서',
  search: '기기 찾기',
  searchAgain: '다시 찾기',
  openSettings: '설정 열기',
  forget: '기기 등록 해제',
  states: {
    idle: {
      title: '기기 추가',
      message: '기기를 착용해 주세요. 워치라면 심박수 전송을 켜 주세요.',
    },
    searching: {
      title: '찾고 있어요',
      message: '기기를 착용하고 휴대폰을 가까이 두어 주세요.',
    },
    found: {
      title: '내 기기를 골라 주세요',
      message: '고른 기기에만 연결해요.',
    },
    noneFound: {
      title: '기기를 찾지 못했어요',
      message:
        '심박수 전송이 켜져 있는지, 다른 앱이 쓰고 있지 않은지 확인해 주세요. 갤럭시 워치는 심박수 전송 앱이 필요해요.',
    },
    bluetoothOff: {
      title: '블루투스가 꺼져 있어요',
      message: '블루투스를 켜면 바로 찾기 시작해요.',
    },
    permissionRefused: {
      title: '블루투스 권한이 없어요',
      message: '휴대폰 설정에서 오솔이 근처 기기를 찾도록 허용해 주세요.',
    },
    unavailable: {
      title: '블루투스를 쓸 수 없어요',
      message: '블루투스를 껐다 켠 뒤 다시 찾아 주세요.',
    },
    connecting: {
      title: '연결하고 있어요',
      message: '{{name}}',
    },
    failed: {
      title: '연결하지 못했어요',
      message: '{{name}} 기기를 가까이 두고, 이 기기를 쓰는 다른 앱을 닫아 주세요.',
    },
    connected: {
      title: '{{name}}',
      message: '연결됐어요. 걷는 동안에만 심박수를 읽어요.',
    },
  },
};

export const watch = { en, ko };

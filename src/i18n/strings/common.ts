import type { ToastId } from '../../toasts/toasts';

const en = {
  appName: 'Osol',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retry: 'Try again',
  healthStores: { ios: 'Apple Health', android: 'Health Connect' },
  toasts: {
    walkNotSaved: "This walk wasn't saved. Free up some space and try again.",
    walkSaved: 'Walk saved.',
    walkDeleted: 'Walk deleted.',
    allDataDeleted: 'All data deleted.',
    deleteFailed: "Couldn't delete. Please try again.",
    settingsNotSaved: "Couldn't save your settings. Check your phone's free space.",
    healthPermissionRefused: '{{healthStore}} access is off. This walk is saved only in Osol.',
    healthWriteFailed: "Couldn't save to {{healthStore}}. Your walk is still in Osol.",
    musicUnavailable: "Couldn't open music.",
  } satisfies Record<ToastId, string>,
  launchFailure: {
    title: "Couldn't open your walks",
    message: 'Nothing was deleted. Check that your phone has free space, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your walks are safe, including one in progress.",
  },
  notFound: {
    title: 'This path ends here',
    message: "The link you followed doesn't lead to a page in Osol.",
    action: 'Go to Home',
  },
};

const ko: typeof en = {
  appName: '오솔',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  loading: '불러오는 중',
  retry: '다시 시도',
  healthStores: { ios: 'Apple 건강', android: '헬스 커넥트' },
  toasts: {
    walkNotSaved: '기록을 저장하지 못했어요. 저장 공간을 확보하고 다시 시도해 주세요.',
    walkSaved: '걷기 기록을 저장했어요.',
    walkDeleted: '걷기 기록을 삭제했어요.',
    allDataDeleted: '모든 데이터를 삭제했어요.',
    deleteFailed: '삭제하지 못했어요. 다시 시도해 주세요.',
    settingsNotSaved: '설정을 저장하지 못했어요. 저장 공간을 확인해 주세요.',
    healthPermissionRefused: '{{healthStore}} 권한이 꺼져 있어 오솔에만 저장했어요.',
    healthWriteFailed: '{{healthStore}}에 저장하지 못했어요.\n기록은 오솔에 남아 있어요.',
    musicUnavailable: '음악을 열지 못했어요.',
  },
  launchFailure: {
    title: '기록을 열지 못했어요',
    message: '기록은 그대로 있어요. 휴대폰의 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '화면을 보여 드리지 못했어요. 진행 중인 걷기와 지난 기록은 그대로 있어요.',
  },
  notFound: {
    title: '여기서 길이 끝나요',
    message: '이 링크는 오솔에서 열 수 없어요.',
    action: '홈으로 가기',
  },
};

export const common = { en, ko };

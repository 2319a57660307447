import type { NoticeContent } from '../../modules/walk-runtime/types';
import { i18n } from '../i18n/i18n';
import type { WalkNotice } from '../services/notifier';

export function getNoticeContent(notice: WalkNotice | 'route'): NoticeContent {
  return {
    title: i18n.t(`notice:${notice}.title`),
    body: i18n.t(`notice:${notice}.body`),
    channelName: i18n.t('notice:channelName'),
  };
}

import notifee, { AndroidImportance } from '@notifee/react-native';
import { i18n } from '../i18n';
import type { TransferProgress } from '../ports/background-transfer';
import { colors } from '../theme/colors';

// UploadService.kt uses the same ids, which makes this its foreground notification.
const CHANNEL_ID = 'uploads';
const NOTIFICATION_ID = 'upload-progress';

/** Android only: a notification on iOS has no progress bar, and each change is a new alert. */
export async function showUploadProgress(progress: TransferProgress | null): Promise<void> {
  if (!progress) return notifee.cancelNotification(NOTIFICATION_ID);

  const { uploadCount, sentBytes, totalBytes } = progress;
  const percent = totalBytes === 0 ? 0 : Math.floor((100 * sentBytes) / totalBytes);
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('uploads.channel'),
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: i18n.t('uploads.title', { count: uploadCount }),
    body: i18n.t('uploads.percent', { percent }),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.blue,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      progress: { max: 100, current: percent },
      pressAction: { id: 'default' },
    },
  });
}

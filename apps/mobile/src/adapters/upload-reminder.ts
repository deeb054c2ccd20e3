import notifee, { TriggerType } from '@notifee/react-native';
import { i18n } from '../i18n';

// UploadNotice.swift uses the same id, so there is never more than one reminder.
const REMINDER_ID = 'upload-paused';
/** Just past the half minute that iOS lets an app run off screen. */
const SUSPENDED_AFTER_MS = 40_000;

/**
 * iOS only. A suspended app can say nothing, so the reminder is scheduled ahead while an upload
 * needs the app off screen, and withdrawn when it no longer does.
 */
export function createUploadReminder(): (isNeeded: boolean) => Promise<void> {
  let wasNeeded: boolean | undefined;

  return async (isNeeded) => {
    if (isNeeded === wasNeeded) return;
    wasNeeded = isNeeded;
    if (!isNeeded) return notifee.cancelNotification(REMINDER_ID);
    await notifee.createTriggerNotification(
      { id: REMINDER_ID, title: i18n.t('uploads.paused'), body: i18n.t('uploads.openToFinish') },
      { type: TriggerType.TIMESTAMP, timestamp: Date.now() + SUSPENDED_AFTER_MS },
    );
  };
}

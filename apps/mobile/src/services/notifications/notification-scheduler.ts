/** `undetermined` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  /** Notifications with equal ids have equal contents and times. */
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  /** The category that Android lists in its notification settings. */
  channel: { id: string; name: string };
}

export interface NotificationScheduler {
  /** True in a browser, where nothing is delivered after the page has closed. */
  readonly requiresOpenApp: boolean;
  getPermission(): Promise<NotificationPermission>;
  /** Android shows its prompt only after `channel` has been created. */
  requestPermission(channel: ScheduledNotification['channel']): Promise<NotificationPermission>;
  /** Makes `notifications` the only pending ones. Calls of this and `clearAll` take effect in call order. */
  replacePending(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Removes the pending notifications and the delivered ones. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Each tap is reported once. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}

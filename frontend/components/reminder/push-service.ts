export type PushPermission = 'granted' | 'refused' | 'unasked';

export interface Notice {
  title: string;
  /** The user tapped it, rather than it arriving while the app was open. */
  opened: boolean;
}

export interface DailyReminder {
  /** On the device's own clock. */
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface PushService {
  platform: 'ios' | 'android' | 'local';
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** `null` where the device has none to give. */
  getToken(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(listener: (notice: Notice) => void): () => void;
  /** Replaces the one reminder there is; `null` cancels it. */
  setDailyReminder(reminder: DailyReminder | null): Promise<void>;
}

import type { View } from 'react-native';

type Unsubscribe = () => void;

export interface GoogleSignIn {
  /** Resolves to Google's ID token, or to null if the user cancels. Rejects on any failure. */
  requestIdToken(): Promise<string | null>;
}

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** The price as the store formats it, such as "$9.99". */
  formattedPrice: string;
  /** The price in the store's currency, used only to compare plans. */
  price: number;
}

export interface BillingEntitlement {
  pro: boolean;
  expiresAt: string | null;
}

/**
 * The store's billing. Every method rejects when the store fails. Its answers never unlock a
 * feature: only the server's entitlement does.
 */
export interface Billing {
  /** Resolves to an empty list where purchases are unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<'purchased' | 'cancelled'>;
  /** Reloads the store account's earlier purchases; `getEntitlement` then reports them. */
  restore(): Promise<void>;
  getEntitlement(): Promise<BillingEntitlement>;
}

export interface TokenStorage {
  /** Resolves to null when no token is stored or it cannot be read. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current network state, then on every change. */
  subscribeToNetwork(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

export interface ReminderText {
  title: string;
  body: string;
  /** The name under which Android's settings list the reminder. */
  channelName: string;
}

export interface Notifications {
  /** Prompts if the system still allows it. Resolves to whether permission is granted. */
  requestPermission(text: ReminderText): Promise<boolean>;
  /** Resolves to whether permission is granted, without prompting. */
  hasPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder, using the phone's current time zone. */
  scheduleWeeklyReminder(text: ReminderText): Promise<void>;
  cancelWeeklyReminder(): Promise<void>;
  /** Calls `listener` once for each tap on the reminder, including one that launched the app. */
  subscribeToReminderTaps(listener: () => void): Unsubscribe;
}

interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /** Renders `view` to a PNG of exactly `size` physical pixels and resolves to its URI. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}

export interface Sharing {
  sharePng(uri: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Deletes the files that `shareCsv` left on the phone. */
  deleteSharedFiles(): Promise<void>;
}

export interface Photos {
  /** Requests write-only permission, then adds the image at `uri` to the photo library. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface DeviceServices {
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  notifications: Notifications;
  imageCapture: ImageCapture;
  sharing: Sharing;
  photos: Photos;
}

/** Everything that an entry point provides to the app. */
export interface Services extends DeviceServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  googleSignIn: GoogleSignIn;
  billing: Billing;
}

import type { ComponentType } from 'react';

import type { MapAdapter } from './map';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

interface PermissionAdapter {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Resolves to null without permission or without a fix. Never prompts. */
  getCurrentPosition(): Promise<{ lat: number; lng: number } | null>;
}

export interface GoogleSignInAdapter {
  /** False when this platform has no client id. */
  isAvailable: boolean;
  /** Resolves to Google's ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface CrashReporterAdapter {
  recordError(error: Error): void;
}

export type PushData = Record<string, unknown>;

export interface PushAdapter extends PermissionAdapter {
  /** False when the build has no EAS project id. */
  isAvailable: boolean;
  /** Resolves to the Expo push token, or to null without permission. Rejects while offline. */
  getToken(): Promise<string | null>;
  addTokenListener(listener: (token: string) => void): Unsubscribe;
  /** Also delivers, once, the tap that launched the app. */
  addTapListener(listener: (data: PushData) => void): Unsubscribe;
  /** Fires for a notification that arrives while the app is in the foreground. */
  addReceiveListener(listener: (data: PushData) => void): Unsubscribe;
}

export interface PickedImage {
  /** Local URI of the resized JPEG, for display. */
  uri: string;
  /** The value to append to a FormData. */
  filePart: Blob;
}

export interface ImagePickerOptions {
  source: 'camera' | 'library';
  selectionLimit: number;
  /** Offers a square crop; applies when selectionLimit is 1. */
  isSquare?: boolean;
}

export type ImagePickerResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePickerAdapter {
  pickImages(options: ImagePickerOptions): Promise<ImagePickerResult>;
}

export interface ShareAdapter {
  shareText(content: { message: string; url?: string }): Promise<void>;
}

export interface LinkingAdapter {
  /** Hands the URL to another app, such as maps or mail. */
  openUrl(url: string): Promise<void>;
  /** Opens an http(s) URL in the in-app browser. */
  openBrowser(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /** Opens the system's event editor, prefilled. */
  addEvent(event: CalendarEvent): Promise<'opened' | 'denied'>;
}

export interface HapticsAdapter {
  playSelection(): void;
  playImpact(): void;
  playNotification(type: 'success' | 'warning' | 'error'): void;
}

export interface KeepAwakeAdapter {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
}

/** A modal picker that is open while it is mounted. Dates are in the phone's zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Fills its parent. */
export interface WebViewProps {
  url: string;
  label: string;
  onLoad: () => void;
  onError: () => void;
}

export interface Adapters {
  secureStorage: SecureStorageAdapter;
  location: LocationAdapter;
  googleSignIn: GoogleSignInAdapter;
  crashReporter: CrashReporterAdapter;
  push: PushAdapter;
  imagePicker: ImagePickerAdapter;
  share: ShareAdapter;
  linking: LinkingAdapter;
  calendar: CalendarAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  map: MapAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}

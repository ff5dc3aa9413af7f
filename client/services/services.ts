// The app's external dependencies. An entry point builds them and passes them to `App`.
import type { CreateAxiosDefaults } from "axios";
import type { ComponentType } from "react";

import type { ConfirmationRequest } from "@/constants/confirmations";
import type { PushMessage, Reminder } from "@/lib/notifications/messages";
import type { DialableNumber } from "@/lib/profiles/phone-numbers";
import type { SqlConnection } from "@/services/database/database";
import type { SubscriptionStatus } from "@/types/api.generated";

export interface Services {
  apiUrl: string;
  network: Network;
  tokenStore: TokenStore;
  openDatabase: () => Promise<SqlConnection>;
  createBilling: (profileId: string) => Billing;
  push: Push;
  localNotifications: LocalNotifications;
  confirmAction: (request: ConfirmationRequest) => Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
  sharing: Sharing;
  dialer: Dialer;
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  /** Resolves to a form whose `file` field is the chosen photo, or to null if none was chosen. */
  pickPhoto: (aspectRatio: number) => Promise<FormData | null>;
  clearPhotoCache: () => Promise<unknown>;
}

export interface Network {
  httpAdapter: CreateAxiosDefaults["adapter"];
  openSocket: (
    url: string,
  ) => Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;
  /** Calls `listener` with the current state and with each change; returns the unsubscriber. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}

export interface TokenStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export type BillingPlan = NonNullable<SubscriptionStatus["plan"]>;

/** Each call rejects if the store fails or cannot be reached. */
export interface Billing {
  /** False in a build that is connected to no store. */
  isAvailable: boolean;
  getStatus: () => Promise<SubscriptionStatus>;
  purchase: (plan: BillingPlan) => Promise<SubscriptionStatus>;
  restore: () => Promise<SubscriptionStatus>;
}

export interface Push {
  /** Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  register: () => Promise<void>;
  /** Reports each message that the user taps; returns the unsubscriber. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

export interface LocalNotifications {
  showMessage: (message: PushMessage) => Promise<void>;
  /** Removes the matching messages and delivered reminders from the system's list. */
  dismissMessages: (isMatch: (message: PushMessage) => boolean) => Promise<void>;
  /** A reminder that is already due stays pending if it is, and is never scheduled again. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}

/** A time picker is open for as long as it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  time: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  printHtml: (html: string) => Promise<void>;
}

/** Each function opens the phone's own app, and resolves to false if the system reports a failure. */
export interface Dialer {
  startCall: (number: DialableNumber) => Promise<boolean>;
  composeText: (number: DialableNumber, body: string) => Promise<boolean>;
  composeEmail: (email: { recipient: string; subject: string; body: string }) => Promise<boolean>;
}

export interface CalendarEvent {
  title: string;
  location: string | undefined;
  notes: string;
  startDate: Date;
  endDate: Date;
  allDay: boolean;
}

// Everything that the app takes from outside itself. An entry point builds it and hands it to `App`.
import type { CreateAxiosDefaults } from "axios";
import type { ComponentType } from "react";

import type { NotificationRecord, SubscriptionStatus } from "@/services/api/types.generated";
import type { SqlConnection } from "@/services/database/database";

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
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  /** Resolves to a form whose `file` field is the chosen photo, or to null if none was chosen. */
  pickPhoto: () => Promise<FormData | null>;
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

export type BillingPlan = "barnMonthly" | "barnYearly" | "memberMonthly" | "memberYearly";

/** Each call rejects if the store fails or cannot be reached. */
export interface Billing {
  getStatus: () => Promise<SubscriptionStatus>;
  purchase: (plan: BillingPlan) => Promise<SubscriptionStatus>;
  restore: () => Promise<SubscriptionStatus>;
}

/** The record that a notification opens, and the profile under which it opens. */
export type NotificationSubject = Pick<
  NotificationRecord,
  "profileId" | "subjectType" | "subjectId"
>;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  subject: NotificationSubject;
}

export interface Push {
  /** Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  register: () => Promise<void>;
  /** Reports each message that the user taps; returns the unsubscriber. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

export interface Reminder extends PushMessage {
  triggerAtMs: number;
}

export interface LocalNotifications {
  showMessage: (message: PushMessage) => Promise<void>;
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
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

export interface CalendarEvent {
  title: string;
  location: string | undefined;
  notes: string;
  startDate: Date;
  endDate: Date;
  allDay: boolean;
}

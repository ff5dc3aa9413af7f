import { TextInput } from "react-native";
import { createStore } from "zustand/vanilla";

import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import type { Runtime } from "@/services/runtime";
import type { Network, Services, TimePickerProps } from "@/services/services";
import { buildProfile, buildPullResponse, buildTokenResponse } from "@/testing/builders";
import { FakeServer } from "@/testing/fake-server";
import { openTestDatabase } from "@/testing/sqlite";

/** A field labelled "Time picker", which confirms the first `HH:mm` text that it gets. */
function FakeTimePicker({ time, onConfirm }: TimePickerProps) {
  return <TextInput aria-label="Time picker" value={time} onChangeText={onConfirm} />;
}

/** Builds `Services` from real SQLite and Jest mocks. Each confirmation is accepted. */
export async function createFakePhone({ isOnline = false } = {}) {
  const server = new FakeServer();
  const connection = await openTestDatabase();
  const connectivity = createStore(() => isOnline);
  const tokens = new Map<string, string>();
  const sockets: Record<keyof ReturnType<Network["openSocket"]>, jest.Mock>[] = [];
  const billing = {
    isAvailable: true,
    getStatus: jest.fn().mockResolvedValue({ active: false, expiresAt: null }),
    purchase: jest.fn(),
    restore: jest.fn(),
  };
  const services = {
    apiUrl: "http://localhost",
    network: {
      httpAdapter: server.httpAdapter,
      openSocket() {
        const socket = {
          onopen: jest.fn(),
          onmessage: jest.fn(),
          onclose: jest.fn(),
          send: jest.fn(),
          close: jest.fn(),
        };
        sockets.push(socket);
        return socket;
      },
      subscribeToConnectivity(listener) {
        listener(connectivity.getState());
        return connectivity.subscribe(listener);
      },
    },
    tokenStore: {
      getItem: async (key) => tokens.get(key) ?? null,
      setItem: async (key, value) => void tokens.set(key, value),
      deleteItem: async (key) => void tokens.delete(key),
    },
    openDatabase: async () => connection,
    createBilling: () => billing,
    push: {
      requestPermission: jest.fn().mockResolvedValue(true),
      register: createAsyncMock(),
      onMessage: jest.fn().mockReturnValue(jest.fn()),
    },
    localNotifications: {
      showMessage: createAsyncMock(),
      dismissMessages: createAsyncMock(),
      replaceReminders: createAsyncMock(),
    },
    confirmAction: jest.fn().mockResolvedValue(true),
    TimePicker: FakeTimePicker,
    sharing: {
      shareText: createAsyncMock(),
      shareCsv: createAsyncMock(),
      sharePdf: createAsyncMock(),
      printHtml: createAsyncMock(),
    },
    dialer: {
      startCall: jest.fn().mockResolvedValue(true),
      composeEmail: jest.fn().mockResolvedValue(true),
      composeText: jest.fn().mockResolvedValue(true),
    },
    addCalendarEvent: createAsyncMock(),
    pickPhoto: jest.fn().mockResolvedValue(new FormData()),
    clearPhotoCache: createAsyncMock(),
  } satisfies Services;
  return {
    services,
    server,
    billing,
    sockets,
    setOnline: (value: boolean) => connectivity.setState(value),
  };
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

/** Puts a profile on the phone as if it had pulled `records` and its history, at revision 1. */
export async function installProfile(
  runtime: Runtime,
  profileId: string,
  records: BarnRecords,
  email: string | null = "ward@example.com",
) {
  const profile = buildProfile(findById(records.profiles, profileId));
  const accountId = profile.accountId ?? "account";
  runtime.accounts.setCredentials(buildTokenResponse(accountId), email);
  await runtime.accounts.persistCredentials(accountId);
  const session = await runtime.addProfile(accountId, { profile, barn: records.barn });
  await session.replica.applyPull(buildPullResponse({ ...records, isSnapshot: true }));
  await session.replica.applyBackfillPage({ items: [], nextCursor: null });
  return session;
}

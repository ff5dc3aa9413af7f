// Pins what the release's app config asks of the user, after every config plugin has run.
import { execFileSync } from "node:child_process";

const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
  encoding: "utf8",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TACKBOARD_BUILD_NUMBER: "42" },
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;

test("iOS has a purpose text for photos and the calendar, and for nothing else", () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

  expect(Object.fromEntries(entries)).toEqual({
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tackboard .* photo/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Tackboard .* calendar/),
  });
});

test("iOS has no entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

test("iOS allows no unencrypted connection to the internet", () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("Android’s app manifest asks only for the network, exact alarms and haptics", () => {
  const elements: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"];

  const names = elements
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"]);

  expect(names.sort()).toEqual([
    "android.permission.INTERNET",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.VIBRATE",
  ]);
});

test("both platforms get the build number", () => {
  expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(["42", 42]);
});

test.each([
  ["TACKBOARD_BUILD_NUMBER", "1.1"],
  ["TACKBOARD_PRIVACY_POLICY_URL", "example.com/privacy"],
])("the build stops if %s is %s", (variableName, value) => {
  const script = 'require("./app.config.js")({ projectRoot: "." })';
  const env = { ...process.env, [variableName]: value };

  expect(() => execFileSync("node", ["--eval", script], { env, stdio: "pipe" })).toThrow(
    `${variableName} must be`,
  );
});

const { withEntitlementsPlist, withXcodeProject } = require("expo/config-plugins");

const BRAND_COLOR = "#17714F";
const DARK_BRAND_COLOR = "#0F3D2E";
const BUILD_NUMBER = parseBuildNumber(process.env.TACKBOARD_BUILD_NUMBER ?? "1");

// Libraries and Expo's template ask for these. The system's photo picker and event editor need none.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

function parseBuildNumber(text) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`TACKBOARD_BUILD_NUMBER must be a positive integer, got "${text}"`);
}

/** The in-app browser opens only web addresses, so any other value would ship as a dead link. */
function readWebUrl(environment, variableName) {
  const url = environment[variableName];
  if (!url) return undefined;
  if (/^https?:\/\//.test(url) && URL.canParse(url)) return url;
  throw new Error(`${variableName} must be an http or https URL, got "${url}"`);
}

/** Gradle always writes a release's source map; Xcode does only if `SOURCEMAP_FILE` is set. */
function enableIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(SRCROOT)/main.jsbundle.map"',
      "Release",
    );
    return modConfig;
  });
}

/** expo-notifications adds the remote push entitlement, which on-device notifications do not need. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** `assetDirectory` is relative to the Expo root, which is `dev/` during development. */
function buildConfig(assetDirectory) {
  return {
    name: "Tackboard",
    slug: "tackboard",
    version: require("./package.json").version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: "app.tackboard",
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: "app.tackboard",
      allowBackup: false,
      versionCode: BUILD_NUMBER,
      // Without it, Android 12 and later deliver a reminder up to an hour late.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      // First, because the changes of plugins are applied in reverse order.
      removePushEntitlement,
      enableIosSourceMap,
      "expo-font",
      "expo-image",
      "expo-localization",
      "expo-sqlite",
      "expo-web-browser",
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-notifications",
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      [
        "expo-calendar",
        {
          // Only iOS 16 asks. The two `writeOnly` options remove the keys of later versions.
          calendarPermission: "Tackboard adds the bookings that you choose to your calendar.",
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
          remindersPermission: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Tackboard uses the photo that you pick for a horse or for your barn.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 140,
          backgroundColor: BRAND_COLOR,
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: DARK_BRAND_COLOR },
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: {
      apiUrl: process.env.TACKBOARD_API_URL,
      bugsnagApiKey: process.env.TACKBOARD_BUGSNAG_API_KEY,
      supportEmail: process.env.TACKBOARD_SUPPORT_EMAIL,
      privacyPolicyUrl: readWebUrl(process.env, "TACKBOARD_PRIVACY_POLICY_URL"),
      termsUrl: readWebUrl(process.env, "TACKBOARD_TERMS_URL"),
      accountDeletionUrl: readWebUrl(process.env, "TACKBOARD_ACCOUNT_DELETION_URL"),
      // The App Store assigns the address of a page only once the app is registered there.
      appStoreUrl:
        readWebUrl(process.env, "TACKBOARD_APP_STORE_URL") ??
        "https://apps.apple.com/search?term=Tackboard",
      playStoreUrl: "https://play.google.com/store/apps/details?id=app.tackboard",
    },
  };
}

module.exports = ({ projectRoot }) =>
  buildConfig(require("node:path").relative(projectRoot, `${__dirname}/assets`));

const BRAND_COLOR = "#17714F";
const DARK_BRAND_COLOR = "#0F3D2E";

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
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: "app.tackboard",
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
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
      appStoreUrl: process.env.TACKBOARD_APP_STORE_URL,
      playStoreUrl: "https://play.google.com/store/apps/details?id=app.tackboard",
    },
  };
}

module.exports = ({ projectRoot }) =>
  buildConfig(require("node:path").relative(projectRoot, `${__dirname}/assets`));

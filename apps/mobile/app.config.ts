import type { ExpoConfig } from "expo/config";
import en from "../../packages/locales/src/en/phone.json";
import ka from "../../packages/locales/src/ka/phone.json";
import ru from "../../packages/locales/src/ru/phone.json";

const BLUE = "#1671c0";
const appId = process.env.APP_ID ?? "com.example.carauction";
const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
/** Links to the website open the app, where the operator's domain vouches for it. */
const linkHost = server?.protocol === "https:" ? server.host : null;

const config: ExpoConfig = {
  name: en.ios.CFBundleDisplayName,
  slug: "car-auction",
  scheme: "car-auction",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en, ka, ru },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: BLUE,
    },
    // The offline cache holds a buyer's money and claims.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: ["/lots", "/calculator"].map((pathPrefix) => ({
              scheme: "https",
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: {
    output: "single",
    favicon: "./assets/icon.png",
    lang: "ka",
    name: `${ka.ios.CFBundleDisplayName} · ${en.ios.CFBundleDisplayName}`,
    description: "იყიდეთ ავტომობილი აშშ-ის აუქციონზე. Buy cars at Copart and IAA from Georgia.",
    themeColor: BLUE,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        microphonePermission: false,
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
      },
    ],
    ["expo-notifications", { icon: "./assets/mark.png", color: BLUE, defaultChannel: "default" }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BLUE }],
    "@react-native-community/datetimepicker",
  ],
};

export default config;

// Stand-ins for native code only: the libraries' own where they ship one.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(300),
  };
});
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("expo/fetch", () => ({ fetch: (url, init) => globalThis.fetch(url, init) }));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock("expo-notifications", () => {
  const subscription = () => ({ remove() {} });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({
      // As each system answers before it has asked.
      status: require("react-native").Platform.OS === "android" ? "denied" : "undetermined",
      granted: false,
      canAskAgain: true,
    })),
    requestPermissionsAsync: jest.fn(async () => ({ status: "granted", granted: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: "0a1b2c" })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: jest.fn(subscription),
    addNotificationResponseReceivedListener: jest.fn(subscription),
  };
});
jest.mock("expo-image-picker", () => {
  const refused = async () => ({ granted: false, canAskAgain: false });
  return { requestCameraPermissionsAsync: refused, requestMediaLibraryPermissionsAsync: refused };
});

jest.mock("@react-native-async-storage/async-storage", () => {
  const storage = require("@react-native-async-storage/async-storage/jest/async-storage-mock");
  const ANDROID_ROW_LIMIT = 2_000_000;
  return {
    ...storage,
    async multiGet(keys) {
      const rows = await storage.multiGet(keys);
      if (rows.some(([, value]) => value?.length > ANDROID_ROW_LIMIT)) throw new Error("Row too big to fit");
      return rows;
    },
    setItem: jest.fn(storage.setItem),
  };
});

beforeEach(() => require("@react-native-async-storage/async-storage").clear());

import AsyncStorage from "@react-native-async-storage/async-storage";

import { otherTabs } from "./otherTabs";

/** All that the app asks of storage. Tests put an in-memory map behind the same three calls. */
export const deviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
  otherTabs,
};

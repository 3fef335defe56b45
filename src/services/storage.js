import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  /** Resolves to null when `key` has no value. */
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  /** Takes `[key, text]` pairs. Android writes them in one transaction, iOS one after another. */
  setItems: (entries) => AsyncStorage.multiSet(entries),
};

import { useQuery } from "@tanstack/react-query";

import { useStorageMutation } from "../hooks/useStorageMutation";
import { useServices } from "../providers/ServicesProvider";
import { DEFAULT_SETTINGS } from "./defaultSettings";
import { readSettings, updateSettings } from "./settingsStorage";

export const SETTINGS_QUERY_KEY = ["settings"];

export function useSettingsQuery() {
  const { storage } = useServices();
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => readSettings(storage) });
}

/** Returns the settings, or their defaults while the stored ones cannot be read. */
export function useSettings() {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

/** The mutation takes the changed settings, such as `{ theme: "dark" }`. */
export function useUpdateSettingsMutation() {
  return useStorageMutation(SETTINGS_QUERY_KEY, updateSettings);
}

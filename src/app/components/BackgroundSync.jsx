import { useContactsSync } from "../../features/contacts/hooks/useContactsSync";

/** Hosts the hooks that observe queries, so that their updates render no screen again. */
export default function BackgroundSync() {
  useContactsSync();
  return null;
}

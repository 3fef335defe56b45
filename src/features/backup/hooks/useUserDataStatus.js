import { StoredValueError } from "../../../shared/lib/storedValue";
import { useSettingsQuery } from "../../../shared/settings/settingsQueries";
import { useStoredBirthdaysQuery } from "../../birthdays/queries/birthdayQueries";
import { useLinkRecordsQuery } from "../../contacts/queries/linkQueries";
import { useGreetingRecordsQuery } from "../../greetings/queries/greetingQueries";
import { useHasPreservedDataQuery } from "../queries/recoveryQueries";

/**
 * Each of the `failures` is the `name` of user data whose last read failed, with its `cause`:
 * "damaged", "newerVersion", or "unavailable" when the storage itself failed.
 * `refetchUserData` resolves to whether every read succeeded.
 */
export function useUserDataStatus() {
  const queryByName = {
    birthdays: useStoredBirthdaysQuery(),
    contactLinks: useLinkRecordsQuery(),
    settings: useSettingsQuery(),
    greetingRecords: useGreetingRecordsQuery(),
  };
  const preservedDataQuery = useHasPreservedDataQuery();
  const queries = [...Object.values(queryByName), preservedDataQuery];

  async function refetchUserData() {
    const results = await Promise.all(queries.map((query) => query.refetch()));
    return results.every(({ isSuccess }) => isSuccess);
  }

  return {
    failures: Object.entries(queryByName)
      .filter(([, { isError }]) => isError)
      .map(([name, { error }]) => ({
        name,
        cause: error instanceof StoredValueError ? error.code : "unavailable",
      })),
    hasPreservedData: preservedDataQuery.data === true,
    isLoading: queries.some(({ isPending }) => isPending),
    refetchUserData,
  };
}

import { useBirthdays } from "../../birthdays/hooks/useBirthdays";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";

/** Returns everyone who can celebrate. While `isLoading` or `isError`, some may be missing. */
export function usePeople() {
  const linksResult = useContactLinks();
  const birthdaysResult = useBirthdays();
  return {
    contactLinks: linksResult.contactLinks,
    birthdays: birthdaysResult.birthdays,
    isLoading: linksResult.isLoading || birthdaysResult.isLoading,
    isError: linksResult.isError || birthdaysResult.isError,
  };
}

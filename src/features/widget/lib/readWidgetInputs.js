import { resolveLanguage } from "../../../shared/i18n/strings";
import { readLocalDay } from "../../../shared/lib/localDay";
import { hasAccess } from "../../../shared/lib/permissions";
import { DEFAULT_SETTINGS } from "../../../shared/settings/defaultSettings";
import { readSettings } from "../../../shared/settings/settingsStorage";
import { buildAgenda } from "../../agenda/lib/buildAgenda";
import { applyContactChoices } from "../../birthdays/lib/applyContactChoices";
import { readBirthdays } from "../../birthdays/lib/birthdayStorage";
import { readContactLinks } from "../../contacts/lib/readContactLinks";

/**
 * Resolves to the `inputs` of `createWidgetContent`, the `settings` and the `errors` of failed
 * reads. The date and the names need no read, so they survive any failure.
 */
export async function readWidgetInputs(services) {
  const { clock, contacts, locale, storage } = services;
  const errors = [];
  const fallBackTo = (value) => (error) => {
    errors.push(error);
    return value;
  };
  const [settings, hasContactsAccess, contactLinks, birthdays] = await Promise.all([
    readSettings(storage).catch(fallBackTo(DEFAULT_SETTINGS)),
    contacts.getPermission().then(hasAccess, fallBackTo(false)),
    readContactLinks(services).catch(fallBackTo([])),
    readBirthdays(storage).catch(fallBackTo([])),
  ]);

  const startDate = readLocalDay(clock).currentDate;
  const [day] = buildAgenda({
    startDate,
    dayCount: 1,
    contactLinks,
    birthdays: applyContactChoices(birthdays, contactLinks),
  });
  const inputs = {
    day,
    style: settings.widgetStyle,
    language: resolveLanguage(settings.language, locale.listLanguageCodes()),
    isContactsAccessMissing: !hasContactsAccess,
    isReadError: errors.length > 0,
  };
  return { inputs, settings, errors };
}

/** A merge only adds: where both phones have a choice, that of this phone stays. */
import { storedSettings } from "../../../shared/settings/settingsStorage";
import { pickValidSettings } from "../../../shared/settings/validSettings";
import { addBirthdays } from "../../birthdays/lib/birthdayStorage";
import { MAX_LINK_COUNT, storedContactLinks } from "../../contacts/lib/linkStorage";
import { getTemplateError, TEMPLATE_SETTING_KEYS } from "../../greetings/lib/templates";
import { RejectedFileError } from "./fileText";
import { validateRow } from "./validateRow";

const TEMPLATE_SETTING_NAMES = Object.values(TEMPLATE_SETTING_KEYS);

async function mergeBirthdays(storage, records, context) {
  const candidates = [];
  const invalidRows = [];
  for (const record of records) {
    const row = validateRow(record, context.currentDate);
    if (row.birthday) {
      candidates.push({ ...record, ...row.birthday });
    } else {
      invalidRows.push(row);
    }
  }
  const { added, skipped } = await addBirthdays(storage, candidates, context);
  const duplicateRows = skipped.map(({ name }) => ({ name, reason: "alreadyStored" }));
  return { addedCount: added.length, skippedRows: [...invalidRows, ...duplicateRows] };
}

async function mergeLinks(storage, importedLinks) {
  const currentLinks = await storedContactLinks.read(storage);
  const fingerprints = new Set(currentLinks.map((link) => link.contactFingerprint));
  const newLinks = importedLinks.filter((link) => !fingerprints.has(link.contactFingerprint));
  const links = [...currentLinks, ...newLinks];
  if (links.length > MAX_LINK_COUNT) {
    throw new RejectedFileError(
      "tooManyLinks",
      `link count must be at most ${MAX_LINK_COUNT}, received ${links.length}`,
    );
  }
  await storedContactLinks.overwrite(storage, links);
  return newLinks.length;
}

async function mergeSettings(storage, importedSettings) {
  const currentSettings = pickValidSettings(await storedSettings.read(storage));
  const changes = {};
  const counts = { templates: 0, settings: 0 };
  for (const [name, value] of Object.entries(importedSettings)) {
    if (TEMPLATE_SETTING_NAMES.includes(name)) {
      const currentTemplates = currentSettings[name] ?? [];
      const newTemplates = [...new Set(value)].filter(
        (template) => !getTemplateError(template) && !currentTemplates.includes(template),
      );
      if (newTemplates.length > 0) {
        changes[name] = [...currentTemplates, ...newTemplates];
        counts.templates += newTemplates.length;
      }
    } else if (!(name in currentSettings)) {
      changes[name] = value;
      counts.settings += 1;
    }
  }
  await storedSettings.update(storage, (settings) => ({ ...settings, ...changes }));
  return counts;
}

/** Takes the result of `parseTransferFile`, and the storage of a transaction. */
export async function mergeTransfer(transaction, { birthdays, contactLinks, settings }, context) {
  return {
    ...(await mergeBirthdays(transaction, birthdays, context)),
    transferCounts: {
      contactLinks: await mergeLinks(transaction, contactLinks),
      ...(await mergeSettings(transaction, settings)),
    },
  };
}

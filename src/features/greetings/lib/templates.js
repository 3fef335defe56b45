import { getStrings } from "../../../shared/i18n/strings";
import { hasGreekLetters } from "../../../shared/lib/text/transliterate";
import { getAddressName } from "./addressName";

export const MAX_TEMPLATE_LENGTH = 500;

/** The setting that holds the templates of each occasion. */
export const TEMPLATE_SETTING_KEYS = {
  nameDay: "greetingTemplates",
  birthday: "birthdayGreetingTemplates",
};

export const OCCASIONS = Object.keys(TEMPLATE_SETTING_KEYS);

const PLACEHOLDER = "\\{ *(?:name|[όο]νομα) *\\}";
const PLACEHOLDER_PATTERN = new RegExp(`(${PLACEHOLDER})`, "gi");
const ADDRESS = `${PLACEHOLDER}(?: μου(?![ά-ώ]))?`;
// An address with its punctuation, at the start of the text or further on.
const ADDRESS_PATTERN = new RegExp(`^${ADDRESS}[,! ]*|,? *${ADDRESS}`, "gi");
const LABEL_PATTERN = /^[^\s,.!]*(?: [^\s,.!]+){0,2}/;

/** Returns the user's templates for `occasion`, or the built-in ones of `language`. Never empty. */
export function listTemplates(settings, occasion, language) {
  const templates = settings[TEMPLATE_SETTING_KEYS[occasion]];
  return templates?.length > 0
    ? templates
    : getStrings(language).greetings.builtInTemplates[occasion];
}

/** Returns the distinct templates for the occasions of `celebrant`. */
export function listCelebrantTemplates(settings, { isBirthday, nameDay }, language) {
  const occasions = [isBirthday && "birthday", nameDay && "nameDay"].filter(Boolean);
  return [...new Set(occasions.flatMap((occasion) => listTemplates(settings, occasion, language)))];
}

/** Puts `name` in place of each placeholder. An empty `name` removes the address. */
export function fillTemplate(template, name) {
  // A replacer function keeps "$&" in a name from being read as a pattern.
  return template.replace(name === "" ? ADDRESS_PATTERN : PLACEHOLDER_PATTERN, () => name);
}

/** Returns the greeting for `celebrant`, with the name in the alphabet of `template`. */
export function createGreeting(template, celebrant, contact) {
  const wording = fillTemplate(template, "");
  const isGreekText =
    hasGreekLetters(wording) || (!/[a-z]/i.test(wording) && hasGreekLetters(celebrant.displayName));
  return fillTemplate(template, getAddressName(celebrant, contact, isGreekText));
}

/** Returns the opening words of `template`, such as «Χρόνια πολλά…». */
export function getTemplateLabel(template) {
  return `${fillTemplate(template, "").match(LABEL_PATTERN)[0]}…`;
}

/** Returns "empty", "tooLong", "unknownPlaceholder" or null. */
export function getTemplateError(template) {
  if (template === "") {
    return "empty";
  }
  if (template.length > MAX_TEMPLATE_LENGTH) {
    return "tooLong";
  }
  return /[{}]/.test(fillTemplate(template, "")) ? "unknownPlaceholder" : null;
}

/** Replaces the `selection` of `text` with `placeholder`, and keeps it apart from adjacent words. */
export function insertPlaceholder(text, selection, placeholder) {
  const prefix = text.slice(0, selection.start).replace(/\S$/, "$& ");
  const suffix = text.slice(selection.end).replace(/^[^\s,.!?;]/, " $&");
  return prefix + placeholder + suffix;
}

/** Returns the text around the placeholders at even indexes, and the placeholders at odd ones. */
export function splitTemplate(template) {
  return template.split(PLACEHOLDER_PATTERN);
}

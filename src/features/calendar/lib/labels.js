/** The text of calendar records in the interface language. */
import { transliterateToLatin } from "../../../shared/lib/text/transliterate";

/** `greekName` is one of the variants of `nameDay`, by default its everyday form. */
export function getNameLabel(nameDay, language, greekName = nameDay.names[0]) {
  if (language === "el") {
    return greekName;
  }
  return greekName === nameDay.names[0] ? nameDay.latinNames[0] : transliterateToLatin(greekName);
}

/** Takes a NameDay or a feast. */
export function getSaintLabel({ saint, saintEn }, language) {
  return language === "el" ? saint : saintEn;
}

/** Takes a holiday or a world day. */
export function getTitleLabel({ title, titleEn }, language) {
  return language === "el" ? title : titleEn;
}

import { findByKeys } from "./findByKeys";
import { listPopularNames } from "./popularNames";

function indexForms(listForms) {
  const entryByForm = new Map();
  // The most popular name is written last, so it takes a form that several names share.
  for (const entry of [...listPopularNames()].reverse()) {
    listForms(entry).forEach((form) => entryByForm.set(form, entry));
  }
  return entryByForm;
}

/**
 * Returns a function from a word to the entry of the popular name that has it as a form.
 * `listForms(entry)` returns phonetic keys, which are indexed on first use.
 */
export function createFormLookup(listForms) {
  let entryByForm = null;

  return function findEntry(word) {
    entryByForm ??= indexForms(listForms);
    return findByKeys(entryByForm, word.phoneticKeys);
  };
}

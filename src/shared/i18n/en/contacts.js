import { pluralize } from "../pluralize";

export default {
  access: {
    undetermined: {
      title: "See who celebrates",
      message:
        "Rodi finds the name days of your contacts, in Greek or Latin letters. It never uploads them.",
    },
    denied: {
      title: "No access to contacts",
      message:
        "The calendar works without them. Allow access to also see which of your people celebrate.",
    },
    blocked: {
      title: "No access to contacts",
      message:
        "To see which of your people celebrate, turn on Contacts for Rodi in your phone’s settings.",
    },
  },
  allowAccess: "Allow contacts",
  readFailed: "Your contacts couldn’t be read.",
  choicesUnreadable: "Your choices for contacts couldn’t be read, so only automatic matches show.",
  limitedAccess: "Rodi sees only the contacts you shared with it.",
  shareMoreContacts: "Share more contacts",
  noContacts: {
    title: "No contacts yet",
    message: "Add people to your phone’s contacts and they’ll appear here.",
  },

  title: "Contacts matching",
  shortTitle: "Contacts",
  summary: (matchedCount, contactCount) =>
    `of ${pluralize(contactCount, "contact", "contacts")} ${matchedCount === 1 ? "has" : "have"} a name day`,
  filters: {
    all: "All",
    undecided: "To review",
    unmatched: "No name day",
    ignored: "Ignored",
    manual: "Your choices",
  },
  noResults: {
    all: { title: "No contact found", message: "Try fewer letters, Greek or Latin." },
    undecided: {
      title: "Nothing to review",
      message: "Nicknames that stand for several names appear here.",
    },
    unmatched: {
      title: "Nobody is left out",
      message: "Contacts whose name Rodi doesn’t recognise appear here.",
    },
    ignored: {
      title: "No ignored contacts",
      message: "Open a contact and turn on Ignore to stop seeing it.",
    },
    manual: { title: "No choices yet", message: "Open a contact to choose its name day yourself." },
  },
  searchContacts: "Search contacts",
  closeSearch: "Close search",
  unmatched: "Unmatched",
  ignoredContact: "Ignored",
  whichName: "What is it short for?",
  manualChoice: "your choice",
  choose: "Choose",
  otherName: "Another name",

  selectContacts: "Select contacts",
  selectAll: "Select all",
  selectedCount: (count) => `${count} selected`,
  restore: "Show again",
  ignoredCount: (count) => `${pluralize(count, "contact", "contacts")} ignored`,
  restoredCount: (count) => `${pluralize(count, "contact shows", "contacts show")} again`,
  tooManyChoices: (maxCount) => `Rodi keeps choices for up to ${maxCount} contacts. Select fewer.`,

  feastCaptions: {
    auto: "Name day · automatic match",
    manual: "Name day · your choice",
    none: "No name day yet",
  },
  chooseFeast: "Choose a name day",
  changeFeast: "Change",
  addFeast: "Add a name day",
  lastFeast: "Tick another name day first, or ignore the contact.",
  favorite: "Favourite",
  ignore: "Ignore",
  ignoreDescription: "Never shown or announced",
  backToAutomatic: "Back to automatic",

  chooseContact: "Choose a contact",
  noNumber: "No number",
  searchNames: "Search names",
  noNames: {
    title: "No celebration found.",
    message: "Try the full baptismal name, in Greek or Latin letters.",
  },

  englishNames: "English names",
  englishNamesDescription: "John celebrates with Giannis, Helen with Eleni",
};

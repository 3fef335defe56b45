const NOT_A_BIRTHDAY_FILE = "Not a birthday file";

export default {
  title: "Backup",
  done: "Done",
  shareFailed: "The file couldn’t be shared. Try again.",
  dataNames: {
    birthdays: "Birthdays",
    contactLinks: "Contact choices",
    settings: "Settings and templates",
    greetingRecords: "Who you have greeted",
  },
  export: {
    title: "Export",
    never: "No export yet",
    unchanged: (date) => `${date} · no changes since`,
    changed: (date) => `${date} · birthdays changed since`,
    empty: "There are no birthdays to export yet.",
    saved: "Your birthdays were saved in the folder you chose",
    dateNotRecorded: "The file was saved, but Rodi couldn’t note the date.",
    failed: "The file wasn’t saved. Try again, or choose another folder.",
  },
  import: {
    title: "Import",
    failed: "The import didn’t finish. Check the file and your free space, then try again.",
    summary: (addedCount, skippedCount) => `${addedCount} added, ${skippedCount} skipped`,
    skippedTitle: "What was skipped",
    skippedHint: "Correct the file and import it again. Nobody is added twice.",
    line: "line",
    noName: "No name",
    cellError: (value, message) => `“${value}”: ${message}`,
    chooseAnother: "Choose another file",
    templates: "Greeting templates",
    settings: "Settings",
    settingsApplied: "Applied",
    settingsUnchanged: "Unchanged",
    linksNeedAccess: "Your contact choices apply as soon as Rodi can see your contacts.",
  },
  skipReasons: {
    alreadyStored: "Already in your list.",
    duplicate: "An earlier line has the same name and date.",
    aboveHeader: "This line is above the column names. Move it below them.",
    extraCells: "More cells than columns. Put text that has a comma in quotes.",
    malformedQuote: 'A quote (") is not closed, or is in the wrong place.',
    formulaError: "The spreadsheet left an error in this cell. Type it again as text.",
    garbled: "Letters were lost in an earlier save. Type them again and save as CSV UTF-8.",
    scientificNotation: "The spreadsheet shortened the phone. Type it again in a Text cell.",
  },
  refusals: {
    wrongHeader: ({ header }) => ({
      title: NOT_A_BIRTHDAY_FILE,
      message: `Choose a file from Rodi, or a CSV whose first line is ${header}.`,
    }),
    missingColumn: ({ column, header }) => ({
      title: NOT_A_BIRTHDAY_FILE,
      message: `The column “${column}” is missing. The first line must have ${header}.`,
    }),
    repeatedColumn: ({ column }) => ({
      title: NOT_A_BIRTHDAY_FILE,
      message: `More than one column is called “${column}”. Keep one of them.`,
    }),
    empty: () => ({
      title: NOT_A_BIRTHDAY_FILE,
      message: "The file is empty. Save or download it again.",
    }),
    lineTooLong: () => ({
      title: NOT_A_BIRTHDAY_FILE,
      message: "One of its lines is far too long to be a birthday.",
    }),
    notUtf8: () => ({
      title: "This file isn’t UTF-8 text",
      message: "In Excel, choose File › Save As › CSV UTF-8, then import the new file.",
    }),
    tooLarge: ({ maxMegabytes }) => ({
      title: "This file is too large",
      message: `Rodi reads files of up to ${maxMegabytes} MB. Check that you chose the right one.`,
    }),
    tooManyRows: ({ maxBirthdayCount }) => ({
      title: "This file has too many lines",
      message: `Copy only the birthdays, up to ${maxBirthdayCount}, into a new file.`,
    }),
    tooManyBirthdays: ({ maxBirthdayCount }) => ({
      title: "Too many birthdays",
      message: `Nothing was added: Rodi holds up to ${maxBirthdayCount}. Remove some from the file or from your list.`,
    }),
    tooManyLinks: ({ maxLinkCount }) => ({
      title: "Too many contact choices",
      message: `Nothing was added: Rodi keeps choices for up to ${maxLinkCount} contacts. Transfer only the birthdays instead.`,
    }),
    damaged: () => ({
      title: "This file is damaged",
      message:
        "It is incomplete or was altered, so nothing was added. Share it again from the old phone.",
    }),
    newerVersion: () => ({
      title: "This file is from a newer Rodi",
      message: "Update the app on this phone, then import the file again.",
    }),
    unreadableStorage: () => ({
      title: "Nothing was imported",
      message:
        "Rodi doesn’t write over data that it can’t read. Restore the file from Data recovery.",
    }),
  },
  transfer: {
    title: "Transfer to new phone",
    steps: {
      share: { title: "1. Share the file", subtitle: "By email, message or a cloud drive" },
      save: { title: "2. Save it on the new phone", subtitle: "And install Rodi there" },
      import: { title: "3. Import it", subtitle: "In Rodi, under Settings › Import" },
    },
    everything: {
      title: "Everything",
      description: "Birthdays, linked, ignored and favourite contacts, templates and settings.",
      label: "Share everything",
    },
    birthdaysOnly: {
      title: "Birthdays only",
      description: "A CSV file that also opens in Excel.",
      label: "Share birthdays",
    },
    privacy: "The file has names and phone numbers, and no password. Share it only with yourself.",
  },
  format: {
    title: "File format",
    open: "See the file format",
    introduction:
      "The birthday file is a CSV in UTF-8. Its first line names the columns, and each line after it is one person.",
    exampleRows: "Eleni,5,3,1990,6900000001\nGiorgos,29,2,,",
    columnsTitle: "Columns",
    optional: "Optional",
    columns: {
      name: "The name, up to 60 characters",
      day: "The day, 1 to 31",
      month: "The month, 1 to 12 or its name",
      year: "The year in four digits, from 1900",
      phone: "The phone, up to 30 characters",
    },
    notesTitle: "Good to know",
    spreadsheets: {
      label: "From Excel",
      description:
        "Save as “CSV UTF-8”. Commas, semicolons and tabs all work, with the columns in any order.",
    },
    phones: {
      label: "Phones",
      description:
        "Format the column as Text. Rodi exports '+30… with an apostrophe so that it stays text, and removes it on import.",
    },
    duplicates: {
      label: "Duplicates",
      description: "A line with a name, day and month that you already have is skipped.",
    },
    limits: (maxMegabytes, maxBirthdayCount) => ({
      label: "Limits",
      description: `Up to ${maxMegabytes} MB a file, and ${maxBirthdayCount} birthdays in all.`,
    }),
    transferFile: {
      label: "Transfer file",
      description:
        "A JSON file that also has contact choices, templates and settings. Import reads it too.",
    },
  },
  recovery: {
    title: "Data recovery",
    notice: "Some of your saved data can’t be read.",
    open: "Open data recovery",
    preservedDescription: "A copy of unreadable data is kept",
    failedTitle: "Some data can’t be read",
    failedMessage: "Nothing was deleted. Whatever you choose, Rodi keeps a copy of it.",
    causes: {
      damaged: "The saved data is damaged.",
      newerVersion: "Saved by a newer Rodi. Update the app to read it.",
      unavailable: "The phone’s storage didn’t respond. If this goes on, restart the phone.",
    },
    stillUnreadable: "The data still can’t be read.",
    restore: "Restore a backup",
    share: "Share the unreadable data",
    reset: "Start afresh",
    resetDialog: (names) => ({
      title: "Start afresh?",
      message: `These start from nothing: ${names}. The rest stays as it is, and a copy of the unreadable data is kept.`,
      confirmLabel: "Yes, start afresh",
    }),
    readableTitle: "All is well",
    readableMessage: "Rodi can read all your data.",
    preservedMessage: "Rodi can read your data. It has also kept a copy of what it couldn’t read.",
  },
};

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
};

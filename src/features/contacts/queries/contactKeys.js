export const contactKeys = {
  all: ["contacts"],
  permission: ["contacts", "permission"],
  deviceContacts: ["contacts", "deviceContacts"],
  automaticMatches: ["contacts", "automaticMatches"],
};

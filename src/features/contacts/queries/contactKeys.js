export const contactKeys = {
  all: ["contacts"],
  permission: ["contacts", "permission"],
  addressBook: ["contacts", "addressBook"],
  cachedLinks: ["contacts", "cachedLinks"],
  linkRecords: ["contacts", "linkRecords"],
};

export const astronomyKeys = {
  deviceLocation: ["astronomy", "deviceLocation"],
  storedPosition: ["astronomy", "storedPosition"],
  currentInstant: ["astronomy", "currentInstant"],
};

/** Pairs of a container class and the palette token of the text and icons on it. */
export const TONES = {
  primary: { containerClass: "bg-accent", contentColor: "onAccent" },
  accent: { containerClass: "bg-accentSubtle", contentColor: "accent" },
  birthday: { containerClass: "bg-birthdaySubtle", contentColor: "birthday" },
  holiday: { containerClass: "bg-holidaySubtle", contentColor: "holiday" },
  neutral: { containerClass: "bg-surface", contentColor: "textPrimary" },
  outline: { containerClass: "border border-border", contentColor: "textPrimary" },
};

export default {
  title: "Widget",
  styleName: (style) => `Style ${style}`,
  styleDescriptions: {
    A: "The date and the three most common names.",
    B: "The date, the names and how many of your people celebrate.",
  },
  add: "Add to home screen",
  addManually: "Touch and hold your home screen, tap Widgets and choose Rodi.",
  resizeHint: "Touch and hold the widget to resize it. Style B looks best at full width.",
  nameDayCount: (count) => `Name days: ${count}`,
  birthdayCount: (count) => `Birthdays: ${count}`,
  noContactsAccess: "Contacts off",
};

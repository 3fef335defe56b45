import { pluralize } from "../pluralize";

export default {
  occasions: {
    nameDay: "Name day",
    birthday: "Birthday",
    both: "Name day and birthday",
    dayOfBirth: "newborn",
    turns: (age) => `turns ${age}`,
  },
  yourPeople: "Your people",
  greet: "Greet",
  greeted: "Greeted",
  favorite: "Favourite",
  greetedCount: (greetedCount, totalCount) => `Greeted ${greetedCount} of ${totalCount}`,
  missedTitle: "From yesterday",
  missedCount: (count) => `${pluralize(count, "person", "people")} still to greet`,
  showMore: (count) => `Show ${count} more`,
};

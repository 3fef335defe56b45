import BirthdayFormScreen from "./screens/BirthdayFormScreen";
import ContactBirthdaysScreen from "./screens/ContactBirthdaysScreen";

export default { BirthdayForm: BirthdayFormScreen, ContactBirthdays: ContactBirthdaysScreen };

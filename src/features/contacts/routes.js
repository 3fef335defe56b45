import ContactsMatchingScreen from "./screens/ContactsMatchingScreen";

export default { ContactsMatching: ContactsMatchingScreen };

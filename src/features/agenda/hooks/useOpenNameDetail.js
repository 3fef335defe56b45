import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens a day name in Name Detail, at `year` or else at its next date. */
export function useOpenNameDetail(year) {
  const navigation = useNavigation();
  return function openNameDetail({ nameDay, name }) {
    navigation.navigate("NameDetail", { nameDayId: nameDay.id, name, year });
  };
}

import NameDetailScreen from "./screens/NameDetailScreen";
import SearchByDateScreen from "./screens/SearchByDateScreen";
import SearchScreen from "./screens/SearchScreen";

export default {
  NameDetail: NameDetailScreen,
  Search: SearchScreen,
  SearchByDate: SearchByDateScreen,
};

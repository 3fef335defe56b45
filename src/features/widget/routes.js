import WidgetStyleScreen from "./screens/WidgetStyleScreen";

export default { WidgetStyle: WidgetStyleScreen };

import Icon from "./Icon";
import Touchable from "./Touchable";

/** @prop {string} label Read by screen readers. */
export default function IconButton({ icon, label, size = 24, color, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      className="h-touch w-touch items-center justify-center"
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

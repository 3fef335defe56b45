import { TONES } from "../styles/tones";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** @prop {string} [label] Without one, the button shows only `icon` and needs an `aria-label`. */
export default function Button({
  label,
  icon,
  tone = "primary",
  className = "",
  ...touchableProps
}) {
  const { containerClass, contentColor } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-4 py-3 ${containerClass} ${className}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      {label && (
        <Typography weight="semibold" color={contentColor} className="shrink text-center">
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

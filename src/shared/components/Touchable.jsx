import { Pressable } from "react-native";

/** The base of every control: a button role, and feedback while pressed or disabled. */
export default function Touchable({
  className = "",
  disabled = false,
  onPress,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    />
  );
}

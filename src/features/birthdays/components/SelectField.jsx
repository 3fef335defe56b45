import FormField from "../../../shared/components/FormField";
import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";

/** A form field that looks like `TextField` and opens a picker. */
export default function SelectField({
  label,
  value,
  placeholder,
  errorMessage,
  className,
  onPress,
}) {
  return (
    <FormField label={label} errorMessage={errorMessage} className={className}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        accessibilityHint={errorMessage}
        className={`min-h-[50px] flex-row items-center rounded-button border bg-surface py-3 pl-4 pr-3 ${errorMessage ? "border-accent" : "border-surface"}`}
        onPress={onPress}
      >
        <Typography
          weight="medium"
          color={value ? "textPrimary" : "textSecondary"}
          className="flex-1"
        >
          {value ?? placeholder}
        </Typography>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
    </FormField>
  );
}

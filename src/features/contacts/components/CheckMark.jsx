import Icon from "../../../shared/components/Icon";

export default function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size={24}
      color={isChecked ? "accent" : "textSecondary"}
    />
  );
}

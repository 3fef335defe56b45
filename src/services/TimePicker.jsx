export default function TimePicker() {
  return null;
}

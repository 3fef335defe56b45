export default function FakeTimePicker() {
  return null;
}

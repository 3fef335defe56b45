import Pill from "../../../shared/components/Pill";

export default function CelebrantChip({ celebrant }) {
  return <Pill tone="accent" label={celebrant.displayName} />;
}

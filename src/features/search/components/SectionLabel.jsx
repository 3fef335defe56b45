import Typography from "../../../shared/components/Typography";

export default function SectionLabel({ label }) {
  return (
    <Typography role="heading" variant="caption" color="textSecondary" className="pb-1 pt-4">
      {label}
    </Typography>
  );
}

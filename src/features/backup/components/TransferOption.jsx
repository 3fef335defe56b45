import Button from "../../../shared/components/Button";
import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";

/** A file that the user can share. `buttonProps` go to its button. */
export default function TransferOption({ title, description, ...buttonProps }) {
  return (
    <Card className="gap-1">
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      <Typography variant="label" weight="regular" color="textSecondary">
        {description}
      </Typography>
      <Button className="mt-2" icon="share-social-outline" {...buttonProps} />
    </Card>
  );
}

import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { truncateName } from "../../contacts/lib/truncateName";
import LineBadge from "./LineBadge";

function describeReason({ reason, field, value }, { backup, birthdays }) {
  const message = backup.skipReasons[reason] ?? birthdays.errors[field][reason];
  return value && field !== "name"
    ? backup.import.cellError(truncateName(value), message)
    : message;
}

/** @prop {object} row One of `skippedRows`. That of a transfer file has no `line`. */
export default function SkippedRow({ row }) {
  const { strings } = useI18n();
  const labels = strings.backup.import;
  const name = truncateName(row.name) || labels.noName;
  const reason = describeReason(row, strings);
  const hasLine = row.line !== undefined;
  return (
    <ListRow
      aria-label={`${hasLine ? `${labels.line} ${row.line}, ` : ""}${name}, ${reason}`}
      leading={hasLine && <LineBadge line={row.line} />}
      title={name}
      subtitle={reason}
    />
  );
}

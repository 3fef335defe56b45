import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { TONES } from "../../../shared/styles/tones";
import { splitTemplate } from "../lib/templates";

/** A template with its placeholders highlighted. */
export default function TemplateRow({ template, tone, onPress }) {
  const { containerClass, contentColor } = TONES[tone];
  return (
    <Touchable
      aria-label={template}
      className={`min-h-touch flex-row items-center gap-3 rounded-card px-4 py-3 ${containerClass}`}
      onPress={onPress}
    >
      <Typography weight="medium" className="flex-1">
        {splitTemplate(template).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Typography key={index} weight="semibold" color={contentColor}>
              {part}
            </Typography>
          ),
        )}
      </Typography>
      <Icon name="create-outline" size={20} color={contentColor} />
    </Touchable>
  );
}

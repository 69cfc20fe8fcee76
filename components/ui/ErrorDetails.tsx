import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CodeBlock } from "./CodeBlock";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { mergeClassNames } from "./merge-class-names";

const MAX_DETAILS_LENGTH = 4000;

/** The "Details" toggle that hides an error's technical text. */
export function ErrorDetails({
  details,
  toggleClassName,
}: {
  details: string;
  toggleClassName?: string;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!details) return null;

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={mergeClassNames(
          "min-h-11 flex-row items-center gap-1 self-start",
          !isExpanded && "-mb-3",
          toggleClassName
        )}
      >
        <Text variant="control">{t("common.details")}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
      </Touchable>
      {isExpanded && <CodeBlock text={details.trim().slice(-MAX_DETAILS_LENGTH)} />}
    </View>
  );
}

import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { SearchField, type SearchFieldProps } from "./SearchField";
import { Text } from "./Text";

const STEP_BUTTONS = [
  { step: -1, icon: ChevronUp, labelKey: "common.previousMatch" },
  { step: 1, icon: ChevronDown, labelKey: "common.nextMatch" },
] as const;

interface MatchSearchFieldProps extends Omit<SearchFieldProps, "trailing"> {
  /** -1 when no match is selected. */
  matchIndex: number;
  matchCount: number;
  onStep(step: -1 | 1): void;
}

/** A `SearchField` that counts the matches in a text and steps through them. */
export function MatchSearchField({
  matchIndex,
  matchCount,
  onStep,
  ...fieldProps
}: MatchSearchFieldProps) {
  const { t } = useTranslation();

  const matchControls = (
    <>
      <Text
        variant="monoCaption"
        aria-live="polite"
        color={matchCount === 0 ? "destructive" : undefined}
      >
        {`${matchIndex + 1}/${matchCount}`}
      </Text>
      {STEP_BUTTONS.map(({ step, icon, labelKey }) => (
        <IconButton
          key={step}
          variant="plain"
          icon={icon}
          label={t(labelKey)}
          isDisabled={matchCount === 0}
          onPress={() => onStep(step)}
        />
      ))}
    </>
  );

  return <SearchField {...fieldProps} trailing={fieldProps.value ? matchControls : undefined} />;
}

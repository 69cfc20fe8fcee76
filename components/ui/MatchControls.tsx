import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const STEP_BUTTONS = [
  { step: -1, icon: ChevronUp, labelKey: "common.previousMatch" },
  { step: 1, icon: ChevronDown, labelKey: "common.nextMatch" },
] as const;

interface MatchControlsProps {
  /** -1 when no match is selected. */
  matchIndex: number;
  matchCount: number;
  onStep(step: -1 | 1): void;
}

/** The match counter and its arrows, for the `trailing` slot of a `SearchField`. */
export function MatchControls({ matchIndex, matchCount, onStep }: MatchControlsProps) {
  const { t } = useTranslation();

  return (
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
}

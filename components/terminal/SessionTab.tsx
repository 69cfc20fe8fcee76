import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { StatusDot } from "~/components/ui/StatusDot";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useTerminalSession } from "~/hooks/useTerminalSession";
import type { TerminalSession } from "~/stores/terminal/terminal-session";
import { SESSION_STATE_COLORS } from "./session-state-colors";

const MAX_NAME_WIDTH = 160;
/** The header's margins and buttons, and the tab's status dot and close button. */
const RESERVED_WIDTH = 244;

interface SessionTabProps {
  session: TerminalSession;
  isSelected: boolean;
  onSelect(): void;
}

export function SessionTab({ session, isSelected, onSelect }: SessionTabProps) {
  const { t } = useTranslation();
  const { name, state, closeSession } = useTerminalSession(session);
  const stateLabel = t(`terminal.state.${state}`);
  const maxWidth = Math.min(MAX_NAME_WIDTH, useWindowDimensions().width - RESERVED_WIDTH);

  return (
    <View className="flex-row">
      <View
        className={mergeClassNames(
          "absolute inset-x-0 inset-y-0.5 rounded-full border",
          isSelected ? "border-muted bg-muted" : "border-input/70"
        )}
      />
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${stateLabel}`}
        onPress={onSelect}
        className={mergeClassNames(
          "min-h-11 flex-row items-center gap-1.5 pl-3",
          !isSelected && "pr-4"
        )}
      >
        <StatusDot color={SESSION_STATE_COLORS[state]} />
        <View style={{ maxWidth }}>
          <Text
            variant="control"
            color={isSelected ? "foreground" : undefined}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {name}
          </Text>
          {state !== "open" && (
            <Text variant="caption" numberOfLines={1} className="text-[11px] leading-[13px]">
              {stateLabel}
            </Text>
          )}
        </View>
      </Touchable>
      {isSelected && (
        <Touchable
          aria-label={t("terminal.close.action")}
          onPress={closeSession}
          className="w-11 items-center justify-center"
        >
          <Icon icon={X} size={16} />
        </Touchable>
      )}
    </View>
  );
}

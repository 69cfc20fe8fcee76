import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SESSION_STATE_COLORS } from "./session-state-colors";
import { Icon } from "~/components/ui/Icon";
import { StatusDot } from "~/components/ui/StatusDot";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useTerminalSession } from "~/hooks/useTerminalSession";
import type { TerminalSession } from "~/stores/terminal-session";

interface SessionTabProps {
  session: TerminalSession;
  isSelected: boolean;
  onSelect(): void;
}

export function SessionTab({ session, isSelected, onSelect }: SessionTabProps) {
  const { t } = useTranslation();
  const { name, state, closeSession } = useTerminalSession(session);
  const stateLabel = t(`terminal.state.${state}`);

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
        <View className="max-w-[120px]">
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

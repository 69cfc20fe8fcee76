import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { Chip } from "~/components/ui/Chip";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Text } from "~/components/ui/Text";
import { TextField } from "~/components/ui/TextField";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import {
  formatOctalMode,
  formatSymbolicMode,
  parseOctalMode,
  PERMISSION_BITS,
  PERMISSION_CLASSES,
} from "~/lib/files/file-mode";

const PERMISSIONS = ["read", "write", "execute"] as const;

interface PermissionEditorProps {
  name: string;
  initialMode: number;
  onSubmit(mode: number): Promise<void>;
  onClose(): void;
}

export function PermissionEditor({ name, initialMode, onSubmit, onClose }: PermissionEditorProps) {
  const { t } = useTranslation();
  const [octalText, setOctalText] = useState(formatOctalMode(initialMode));
  const typedMode = parseOctalMode(octalText);
  const mode = typedMode ?? initialMode;
  const submission = useAsyncAction(() => onSubmit(mode).then(onClose));

  return (
    <>
      <SheetTitle title={t("files.permissions.title")} subtitle={name} />
      <View className="gap-2">
        {PERMISSION_CLASSES.map(({ name: className, shift }) => (
          <View
            key={className}
            role="group"
            aria-label={t(`files.permissions.${className}`)}
            className="flex-row flex-wrap items-center justify-between"
          >
            <Text className="min-w-[84px]">{t(`files.permissions.${className}`)}</Text>
            <View className="shrink flex-row flex-wrap gap-x-1.5">
              {PERMISSIONS.map((permission) => {
                const bit = PERMISSION_BITS[permission] << shift;
                return (
                  <Chip
                    key={permission}
                    role="checkbox"
                    label={t(`files.permissions.${permission}`)}
                    isSelected={(mode & bit) !== 0}
                    onPress={() => setOctalText(formatOctalMode(mode ^ bit))}
                  />
                );
              })}
            </View>
          </View>
        ))}
      </View>
      <TextField
        kind="code"
        label={t("files.permissions.octal")}
        keyboardType="number-pad"
        returnKeyType="done"
        maxLength={4}
        selectTextOnFocus
        value={octalText}
        error={typedMode === null ? "fileMode" : undefined}
        onChangeText={setOctalText}
        trailing={
          typedMode !== null && (
            <Text variant="mono" color="muted-foreground" className="pr-3.5">
              {formatSymbolicMode(mode)}
            </Text>
          )
        }
      />
      {submission.error && <ErrorNotice error={submission.error} />}
      <SheetActions onCancel={onClose}>
        <Button
          label={t("common.save")}
          isBusy={submission.isRunning}
          isDisabled={typedMode === null}
          onPress={submission.run}
        />
      </SheetActions>
    </>
  );
}

import type { LucideIcon } from "lucide-react-native";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileCode from "lucide-react-native/icons/file-code";
import FileCog from "lucide-react-native/icons/file-cog";
import FileImage from "lucide-react-native/icons/file-image";
import FileSymlink from "lucide-react-native/icons/file-symlink";
import FileTerminal from "lucide-react-native/icons/file-terminal";
import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import FolderSymlink from "lucide-react-native/icons/folder-symlink";
import Unlink from "lucide-react-native/icons/unlink";
import type { EntryKind } from "~/lib/files/entry-kind";
import type { ColorName } from "~/lib/theme";

export const ENTRY_ICONS: Record<EntryKind, { icon: LucideIcon; color: ColorName }> = {
  archive: { icon: FileArchive, color: "warning" },
  brokenLink: { icon: Unlink, color: "destructive" },
  code: { icon: FileCode, color: "memory" },
  directory: { icon: Folder, color: "primary" },
  directoryLink: { icon: FolderSymlink, color: "rx" },
  executable: { icon: FileTerminal, color: "success" },
  file: { icon: FileText, color: "muted-foreground" },
  image: { icon: FileImage, color: "tx" },
  link: { icon: FileSymlink, color: "rx" },
  special: { icon: FileCog, color: "muted-foreground" },
};

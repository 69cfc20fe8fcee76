import Folder from "lucide-react-native/icons/folder";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Settings from "lucide-react-native/icons/settings";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import Zap from "lucide-react-native/icons/zap";

/** In display order. `routeName` is the file's name in `app/(tabs)/`. */
export const TABS = [
  { routeName: "index", labelKey: "tabs.dashboard", icon: LayoutDashboard },
  { routeName: "terminal", labelKey: "tabs.terminal", icon: SquareTerminal },
  { routeName: "files", labelKey: "tabs.files", icon: Folder },
  { routeName: "snippets", labelKey: "tabs.snippets", icon: Zap },
  { routeName: "settings", labelKey: "tabs.settings", icon: Settings },
] as const;

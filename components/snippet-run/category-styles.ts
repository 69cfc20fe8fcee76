import Activity from "lucide-react-native/icons/activity";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleStop from "lucide-react-native/icons/circle-stop";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";

export const CATEGORY_STYLES = {
  queued: { icon: Clock, color: "muted-foreground" },
  running: { icon: Activity, color: "primary" },
  succeeded: { icon: CircleCheck, color: "success" },
  failed: { icon: CircleX, color: "destructive" },
  unknown: { icon: CircleQuestionMark, color: "warning" },
  stopped: { icon: CircleStop, color: "muted-foreground" },
} as const;

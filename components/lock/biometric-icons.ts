import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";

export const BIOMETRIC_ICONS = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  generic: FingerprintPattern,
};

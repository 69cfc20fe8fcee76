import type { BcryptPageMessage } from "~/lib/keys/bcrypt-messages";
import type { BcryptParameters } from "~/lib/keys/key-crypto";
import { connectToApp } from "~/webview/app-messages";
import { calculateBcryptKey } from "./calculate-bcrypt-key";

const sendToApp = connectToApp<BcryptParameters, BcryptPageMessage>((parameters) =>
  sendToApp({ type: "result", key: calculateBcryptKey(parameters) })
);

sendToApp({ type: "ready" });

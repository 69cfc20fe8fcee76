import "~/lib/device/ssh-polyfills";
import { registerApp } from "~/components/register-app";
import { createDeviceAdapters } from "~/lib/device/create-device-adapters";

registerApp(createDeviceAdapters());

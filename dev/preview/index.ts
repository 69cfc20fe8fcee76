import "./covered-screens.css";
import "@expo/metro-runtime";
import { registerApp } from "~/components/register-app";
import { createPreviewAdapters } from "./create-preview-adapters";
import { seedDemoData } from "./seed-demo-data";

/** It is outside of the app's stores, so that "Erase all data" does not seed again. */
const INITIALIZED_FLAG_KEY = "preview.isInitialized";

async function startPreview(): Promise<void> {
  const adapters = createPreviewAdapters();

  if (new URLSearchParams(location.search).get("seed") === "false") {
    localStorage.clear();
    history.replaceState(null, "", "/");
  } else if (localStorage.getItem(INITIALIZED_FLAG_KEY) === null) {
    await seedDemoData(adapters);
  }
  localStorage.setItem(INITIALIZED_FLAG_KEY, "true");

  registerApp(adapters);
}

void startPreview();

import { useEffect } from "react";
import { useStore } from "zustand";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { HostKeyChangedPrompt } from "./HostKeyChangedPrompt";
import { HostKeyTrustPrompt } from "./HostKeyTrustPrompt";
import { SecretPromptForm } from "./SecretPromptForm";

/** Shows the oldest prompt of the queue as a sheet. */
export function PromptHost() {
  const { showSheet } = useOverlays();
  const prompt = useStore(useServices().promptStore, (state) => state.prompts[0]);

  useEffect(() => {
    if (!prompt) return;

    const renderContent = () => {
      if (prompt.type === "secret") return <SecretPromptForm prompt={prompt} />;
      if (prompt.server.hostKeyFingerprint === null) return <HostKeyTrustPrompt prompt={prompt} />;
      return <HostKeyChangedPrompt prompt={prompt} />;
    };
    return showSheet(renderContent, { onDismiss: () => prompt.resolve(null) });
  }, [prompt, showSheet]);

  return null;
}

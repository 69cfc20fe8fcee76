import { useEffect, useRef, useState } from "react";
import { type AppError, convertToAppError } from "~/lib/errors/app-error";
import { type DiskUsage, measureDiskUsage } from "~/lib/health/disk-usage";
import { useServices } from "./useServices";

/** Measures `directoryPath` once. Unmounting ends the remote `du`. */
export function useDiskUsage(serverId: string, directoryPath: string, startsWithSudo: boolean) {
  const { commandRunner } = useServices();
  const [request, setRequest] = useState({ usesSudo: startsWithSudo });
  const [result, setResult] = useState<{ usage?: DiskUsage; error?: AppError }>({});
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    let isCurrent = true;

    const options = { directoryPath, usesSudo: request.usesSudo, signal: controller.signal };
    measureDiskUsage(commandRunner, { serverId, isInteractive: true }, options).then(
      (usage) => isCurrent && setResult({ usage }),
      (error) => isCurrent && setResult({ error: convertToAppError(error) })
    );
    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [commandRunner, serverId, directoryPath, request]);

  return {
    ...result,
    usesSudo: request.usesSudo,
    cancelMeasurement: () => controllerRef.current?.abort(),
    restartMeasurement(usesSudo: boolean): void {
      setResult({});
      setRequest({ usesSudo });
    },
  };
}

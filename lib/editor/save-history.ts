const MAX_FILE_COUNT = 20;

interface FileLocation {
  serverId: string;
  path: string;
}

export type SaveHistory = ReturnType<typeof createSaveHistory>;

/** The content of each file before its last save. It can hold secrets, so it stays in memory. */
export function createSaveHistory() {
  let records: (FileLocation & { bytes: Uint8Array })[] = [];

  const findRecord = ({ serverId, path }: FileLocation) =>
    records.find((record) => record.serverId === serverId && record.path === path);

  return {
    getPreviousBytes: (location: FileLocation) => findRecord(location)?.bytes,

    setPreviousBytes({ serverId, path }: FileLocation, bytes: Uint8Array): void {
      const replacedRecord = findRecord({ serverId, path });
      const otherRecords = records.filter((record) => record !== replacedRecord);
      records = [...otherRecords, { serverId, path, bytes }].slice(-MAX_FILE_COUNT);
    },

    deleteServerRecords(serverId: string): void {
      records = records.filter((record) => record.serverId !== serverId);
    },
  };
}

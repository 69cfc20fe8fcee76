import { createStore } from "zustand/vanilla";
import type { RemoteTextFiles } from "~/lib/editor/remote-text-files";
import type { SaveHistory } from "~/lib/editor/save-history";
import { calculateTextDiff, type TextDiff } from "~/lib/editor/text-diff";
import {
  applyTextChanges,
  decodeTextFile,
  encodeDraft,
  hasSameBytes,
  type TextChange,
  type TextFile,
} from "~/lib/editor/text-file";
import { type AppError, convertToAppError, hasErrorCode } from "~/lib/errors/app-error";
import type { RemoteAttributes } from "~/lib/ssh/sftp-session";

export interface RemoteFile {
  serverId: string;
  path: string;
  /** Null when the account cannot read them. */
  attributes: RemoteAttributes | null;
}

/** "history" is the content before the last save. */
export type SaveSource = "draft" | "history";

/** A write that waits for the user's confirmation. */
interface SaveReview {
  serverFile: TextFile;
  newFile: TextFile;
  diff: TextDiff;
  /** The server's content is not the one that the editor loaded. */
  hasConflict: boolean;
  reviewedDraft: string;
}

interface FileEditorState {
  /** The content at the last load or save. */
  file: TextFile | null;
  draft: string;
  /** Increases when the app, and not the page, changes `draft`. */
  revision: number;
  isEditing: boolean;
  usesSudo: boolean;
  /** A load, a review or a save is running. */
  isBusy: boolean;
  error: AppError | null;
  review: SaveReview | null;
}

export interface FileEditorDependencies {
  remoteTextFiles: RemoteTextFiles;
  saveHistory: SaveHistory;
  onSave(remoteFile: RemoteFile): void;
}

export type FileEditor = ReturnType<typeof createFileEditor>;

export function hasUnsavedEdits({ file, draft }: FileEditorState): boolean {
  return file !== null && draft !== file.text;
}

/** One open file. It owns the draft, which therefore outlives every view of it. */
export function createFileEditor(
  { remoteTextFiles, saveHistory, onSave }: FileEditorDependencies,
  remoteFile: RemoteFile
) {
  const store = createStore<FileEditorState>(() => ({
    file: null,
    draft: "",
    revision: 0,
    isEditing: false,
    usesSudo: false,
    isBusy: false,
    error: null,
    review: null,
  }));
  const { getState, setState } = store;

  /** Ignores `operation` while another one runs. A failure becomes the state's `error`. */
  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    const { isBusy, error: previousError } = getState();
    if (isBusy) return;

    setState({ isBusy: true, error: null });
    try {
      await operation();
      setState({ isBusy: false });
    } catch (error) {
      const isCancelled = hasErrorCode(error, "cancelled");
      setState({
        isBusy: false,
        error: (isCancelled && previousError) || convertToAppError(error),
      });
    }
  }

  function showFile(file: TextFile): void {
    const { draft, revision } = getState();
    setState({
      file,
      draft: file.text,
      revision: draft === file.text ? revision : revision + 1,
      isEditing: false,
    });
  }

  function finishSave({ newFile, reviewedDraft }: SaveReview): void {
    setState({ file: newFile, review: null });
    if (getState().draft === reviewedDraft) showFile(newFile);
    onSave(remoteFile);
  }

  async function prepareReview(newBytes: Uint8Array): Promise<void> {
    const { file, draft, usesSudo } = getState();
    const serverFile = decodeTextFile(await remoteTextFiles.readBytes({ ...remoteFile, usesSudo }));
    const newFile = decodeTextFile(newBytes);
    const review = {
      serverFile,
      newFile,
      diff: calculateTextDiff(serverFile.text, newFile.text),
      hasConflict: file !== null && !hasSameBytes(serverFile.bytes, file.bytes),
      reviewedDraft: draft,
    };
    // A save whose connection was cut can have completed on the server.
    if (hasSameBytes(serverFile.bytes, newBytes)) finishSave(review);
    else setState({ review });
  }

  async function writeReviewedFile(review: SaveReview, usesSudo: boolean): Promise<void> {
    const { serverFile, newFile } = review;
    try {
      await remoteTextFiles.replaceBytes(
        { ...remoteFile, usesSudo },
        serverFile.bytes,
        newFile.bytes
      );
    } catch (error) {
      if (hasErrorCode(error, "outcomeUnknown", "disconnected", "restoreFailed")) {
        saveHistory.setPreviousBytes(remoteFile, serverFile.bytes);
      }
      if (hasErrorCode(error, "fileChanged", "outcomeUnknown", "disconnected")) {
        setState({ review: null });
      }
      throw error;
    }
    saveHistory.setPreviousBytes(remoteFile, serverFile.bytes);
    setState({ usesSudo });
    finishSave(review);
  }

  return {
    ...remoteFile,
    id: crypto.randomUUID(),
    store,
    canRevert: () => saveHistory.getPreviousBytes(remoteFile) !== undefined,
    startEditing: () => setState({ isEditing: true }),
    dismissError: () => setState({ error: null }),

    /** Replaces the draft with the server's content. */
    loadFile: (usesSudo = getState().usesSudo) =>
      runExclusively(async () => {
        showFile(decodeTextFile(await remoteTextFiles.readBytes({ ...remoteFile, usesSudo })));
        setState({ usesSudo });
      }),

    applyChanges(revision: number, changes: TextChange[]): void {
      if (revision === getState().revision) {
        setState({ draft: applyTextChanges(getState().draft, changes) });
      }
    },

    discardDraft(): void {
      const { file } = getState();
      if (file) showFile(file);
    },

    /** Compares `source` with the server's current content. */
    reviewChanges: (source: SaveSource) =>
      runExclusively(async () => {
        const { file, draft } = getState();
        setState({ review: null });
        const newBytes =
          source === "draft"
            ? file && encodeDraft(file, draft)
            : saveHistory.getPreviousBytes(remoteFile);
        if (newBytes) await prepareReview(newBytes);
      }),

    saveReviewedChanges: (usesSudo = getState().usesSudo) =>
      runExclusively(async () => {
        const { review } = getState();
        if (review) await writeReviewedFile(review, usesSudo);
      }),
  };
}

import { z } from "zod";
import { createDocumentStorage } from "~/lib/storage/document-storage";
import { createMemoryKeyValueStore } from "~/test/fakes/memory-stores";

function loadStoredText(text) {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.setItem("counter", text);
  const onLoadErrorsChange = jest.fn();
  const storage = createDocumentStorage(keyValueStore, onLoadErrorsChange);
  return {
    keyValueStore,
    storage,
    onLoadErrorsChange,
    value: storage.loadDocument("counter", z.number()),
  };
}

it("loads a valid document", () => {
  expect(loadStoredText('{"version":1,"data":7}').value).toBe(7);
});

describe.each([
  ["invalid JSON", '{"version":1,', "storageUnreadable"],
  ["data of another type", '{"version":1,"data":"seven"}', "storageUnreadable"],
  ["a newer version", '{"version":2,"data":7}', "storageTooNew"],
])("with %s", (_description, text, expectedCode) => {
  it("reports the document", () => {
    expect(loadStoredText(text).onLoadErrorsChange.mock.calls).toMatchObject([
      [[{ code: expectedCode }]],
    ]);
  });

  it("refuses to overwrite the document", () => {
    const { keyValueStore, storage } = loadStoredText(text);

    expect(() => storage.saveDocument("counter", 0)).toThrow("counter");

    expect(keyValueStore.getItem("counter")).toBe(text);
  });
});

it("keeps a copy of an unreadable document that the user sets aside", () => {
  const { keyValueStore, storage } = loadStoredText("corrupt");

  storage.archiveUnreadableDocuments();
  storage.saveDocument("counter", 0);

  expect([...keyValueStore.items.values()]).toEqual(["corrupt", '{"version":1,"data":0}']);
});

it("writes nothing after it is closed", () => {
  const { keyValueStore, storage } = loadStoredText('{"version":1,"data":7}');

  storage.close();
  storage.saveDocument("other", 1);

  expect(keyValueStore.getItem("other")).toBeNull();
});

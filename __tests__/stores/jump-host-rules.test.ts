import { buildServer, createTestServices, TEST_SECRET } from "~/test/test-services";

async function createServersBehindBastion(count) {
  const { serverActions } = createTestServices();
  await serverActions.saveServer(buildServer({ id: "bastion" }), TEST_SECRET);
  for (let index = 1; index <= count; index += 1) {
    const name = `db${index}`;
    const server = buildServer({ id: name, name, jumpServerId: "bastion" });
    await serverActions.saveServer(server, TEST_SECRET);
  }
  return serverActions;
}

it.each([
  ["bastion", "jumpHostCycle"],
  ["db1", "jumpHostCycle"],
  ["deleted", "jumpHostMissing"],
])("refuses to save the bastion behind %s", async (jumpServerId, code) => {
  const { saveServer } = await createServersBehindBastion(1);

  const result = saveServer(buildServer({ id: "bastion", jumpServerId }), TEST_SECRET);

  await expect(result).rejects.toMatchObject({ code });
});

it.each([
  [2, "db1, db2"],
  [10, "db1, db2, db3, db4, db5, db6, db7, db8, +2"],
])("refuses to delete the jump host of %i servers, and names them", async (count, names) => {
  const { deleteServer } = await createServersBehindBastion(count);

  await expect(deleteServer("bastion")).rejects.toMatchObject({
    code: "jumpHostInUse",
    options: { values: { names } },
  });
});

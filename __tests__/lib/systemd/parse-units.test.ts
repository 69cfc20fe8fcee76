import { parseUnitFiles, parseUnits } from "~/lib/systemd/parse-units";

it("skips the JOB column and the legend", () => {
  const output = `UNIT         LOAD   ACTIVE     SUB   JOB   DESCRIPTION
app.service  loaded activating start start Shop API
boot.service loaded active     exited      start scripts  

LOAD   = Reflects whether the unit definition was properly loaded.
ACTIVE = The high-level unit activation state, i.e. generalization of SUB.
2 loaded units listed.
To show all installed unit files use 'systemctl list-unit-files'.`;

  expect(parseUnits(output)).toEqual([
    { name: "app.service", state: "starting", description: "Shop API" },
    { name: "boot.service", state: "finished", description: "start scripts" },
  ]);
});

it.each(["●", "*", " "])("accepts the bullet column %j", (bullet) => {
  const output = `  UNIT           LOAD   ACTIVE SUB    DESCRIPTION\n${bullet} a\\x2db.service loaded failed failed Backup`;

  expect(parseUnits(output)).toEqual([
    { name: "a\\x2db.service", state: "failed", description: "Backup" },
  ]);
});

it("omits an uninstalled unit unless it has failed", () => {
  const output = `UNIT      LOAD      ACTIVE   SUB    DESCRIPTION
a.service not-found inactive dead   a.service
b.service not-found failed   failed b.service`;

  expect(parseUnits(output)).toEqual([{ name: "b.service", state: "failed", description: "" }]);
});

it("lists the unit files that can be started, with or without the preset column", () => {
  const output = `UNIT FILE STATE PRESET
cron.service enabled enabled
rsync.service disabled
getty@.service enabled enabled
sshd.service alias -
rc.service masked enabled
reboot.service static -`;

  expect(parseUnitFiles(output).map(({ name }) => name)).toEqual(["cron.service", "rsync.service"]);
});

import {
  calculateProgressPct,
  calculateRemainingSec,
  selectPrimaryTransfer,
} from "~/lib/files/transfer";

it("calculates the time left from the current rate", () => {
  expect(calculateRemainingSec({ bytesDone: 92, bytesTotal: 148, bytesPerSecond: 14 })).toBe(4);
});

it("reports 100% for a finished empty file", () => {
  expect(calculateProgressPct({ state: "done", bytesDone: 0, bytesTotal: 0 })).toBe(100);
});

it("does not hide a failure behind a later success", () => {
  expect(selectPrimaryTransfer([{ state: "failed" }, { state: "done" }]).state).toBe("failed");
});

import { groupFeesByMonth } from "@/utils/fees";

import { buildFee } from "../../fixtures/handover";

test("groups fees by their month in Turkey time", () => {
  const fees = ["2027-02-03T09:00:00Z", "2027-01-31T21:30:00Z", "2027-01-31T20:30:00Z"].map(
    (claimedAt) => buildFee({ claimedAt }),
  );

  const rows = groupFeesByMonth(fees);

  expect(rows.map((row) => row.month ?? row.type)).toEqual([
    "2027-02",
    "fee",
    "fee",
    "2027-01",
    "fee",
  ]);
});

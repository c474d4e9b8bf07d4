import { getApplicationDisplayStatus } from "@/utils/jobStatus";

test.each([
  ["pending", { status: "open", isExpired: false }, "pending"],
  ["pending", { status: "open", isExpired: true }, "expired"],
  ["withdrawn", { status: "open", isExpired: true }, "withdrawn"],
  ["rejected", { status: "assigned", isExpired: false }, "rejected"],
  ["rejected", { status: "cancelled", isExpired: false }, "cancelled"],
])("shows a %s application to the job %j as %s", (applicationStatus, job, expectedStatus) => {
  expect(getApplicationDisplayStatus(job, applicationStatus)).toBe(expectedStatus);
});

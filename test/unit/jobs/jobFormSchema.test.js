import { validateYupSchema, yupToFormErrors } from "formik";

import { i18n } from "@/locales/i18n";
import { createFormatters } from "@/utils/formatters";
import { buildJobFormSchema } from "@/utils/jobFormSchema";

const NOW = new Date("2027-01-11T09:00:00+03:00");
const VALID_VALUES = {
  title: "Witness hearing",
  city: "Ankara",
  district: "Altındağ",
  venueName: "Ankara Adliyesi",
  date: "2027-01-12",
  time: "10:00",
  duration: "45",
  fee: "2500",
  description: "",
};

function getErrors(changes) {
  const t = i18n.getFixedT("en");
  const { formatMoney } = createFormatters({ language: "en", t, todayKey: "2027-01-11" });
  const schema = buildJobFormSchema({ t, formatMoney, now: NOW });
  return validateYupSchema({ ...VALID_VALUES, ...changes }, schema).then(
    () => ({}),
    yupToFormErrors,
  );
}

test.each([
  ["a title of 80 code points", { title: "𝒜".repeat(80) }],
  ["a description of 1,000 characters", { description: "a".repeat(1000) }],
  ["a start one minute from now", { date: "2027-01-11", time: "09:01" }],
  ["a duration with its unit", { duration: " 45 dk" }],
  ["a duration of one day", { duration: "1440" }],
  ["a fee of zero", { fee: "0" }],
  ["the maximum fee", { fee: "100.000 TL" }],
])("accepts %s", async (description, changes) => {
  expect(await getErrors(changes)).toEqual({});
});

test.each([
  ["title", "   ", "Enter a title."],
  ["district", "", "Choose a district."],
  ["venueName", " ", "Enter the venue."],
  ["date", "", "Choose a date."],
  ["date", "2027-01-10", "Choose a date and time in the future."],
  ["time", "", "Choose a time."],
  ["duration", "", "Enter 1 to 1440 minutes."],
  ["duration", "0", "Enter 1 to 1440 minutes."],
  ["duration", "1441", "Enter 1 to 1440 minutes."],
  ["duration", "2 saat", "Enter 1 to 1440 minutes."],
  ["fee", "", "Enter a fee, or 0."],
  ["fee", "2bin", "Enter one amount, such as 2,500."],
  ["fee", "1500-2000", "Enter one amount, such as 2,500."],
  ["fee", "100.000,01", "The fee can be at most ₺100,000."],
])("rejects the %s %j", async (field, value, expectedMessage) => {
  expect(await getErrors({ [field]: value })).toEqual({ [field]: expectedMessage });
});

test.each([
  ["title", 80],
  ["venueName", 120],
  ["description", 1000],
])("rejects a %s longer than %i characters", async (field, maxLength) => {
  const errors = await getErrors({ [field]: "a".repeat(maxLength + 1) });

  expect(errors).toEqual({ [field]: expect.stringContaining(String(maxLength)) });
});

test("rejects a start at the current minute", async () => {
  expect(await getErrors({ date: "2027-01-11", time: "09:00" })).toHaveProperty("date");
});

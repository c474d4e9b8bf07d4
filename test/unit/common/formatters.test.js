import { i18n } from "@/locales/i18n";
import { createFormatters } from "@/utils/formatters";

const [english, turkish] = ["en", "tr"].map((language) =>
  createFormatters({ language, t: i18n.getFixedT(language), todayKey: "2027-01-11" }),
);

// prettier-ignore
test.each([
  ["formatDateTime", "2027-01-11T21:10:00Z", "Tomorrow 00:10", "Yarın 00:10"],
  ["formatDateTime", "2027-01-14T10:30:00Z", "Thu 14 Jan 13:30", "14 Oca Per 13:30"],
  ["formatLongDateTime", "2027-01-11T06:40:00Z", "Today, 11 January · 09:40", "Bugün, 11 Ocak · 09:40"],
  ["formatLongDateTime", "2027-04-06T07:20:00Z", "Tuesday 6 April · 10:20", "6 Nisan Salı · 10:20"],
  ["formatCalendarDate", "2026-12-18", "18 December 2026", "18 Aralık 2026"],
  ["formatFullDate", "2027-03-03", "3 March 2027", "3 Mart 2027"],
  ["formatMonth", "2027-01-31T21:00:00Z", "February 2027", "Şubat 2027"],
  ["formatTimestamp", "2027-01-11T06:31:00Z", "09:31", "09:31"],
  ["formatTimestamp", "2027-01-10T06:31:00Z", "Yesterday", "Dün"],
  ["formatTimestamp", "2027-01-05T06:31:00Z", "Tue", "Sal"],
  ["formatTimestamp", "2027-01-04T06:31:00Z", "4 Jan", "4 Oca"],
  ["formatDuration", 45, "45 min", "45 dk"],
  ["formatDuration", 90, "1 h 30 min", "1 sa 30 dk"],
  ["formatDuration", -3, "0 min", "0 dk"],
  ["formatLongDuration", 61, "1 hour 1 minute", "1 saat 1 dakika"],
  ["formatLongDuration", 4175, "2 days 21 hours", "2 gün 21 saat"],
  ["formatMoney", 250_000, "₺2,500", "₺2.500"],
  ["formatMoney", 125_005, "₺1,250.05", "₺1.250,05"],
  ["formatMoney", 0, "₺0", "₺0"],
  ["formatRating", 4.35, "4.4", "4,4"],
  ["formatRating", 5, "5.0", "5,0"],
  ["formatDistance", 120, "120\u00a0m", "120\u00a0m"],
  ["formatDistance", 999.7, "1.0\u00a0km", "1,0\u00a0km"],
  ["formatFileSize", 188_416, "184 KB", "184 KB"],
  ["formatFileSize", 2_621_440, "2.5 MB", "2,5 MB"],
  ["formatUserName", { fullName: "Elif Aydın" }, "Av. Elif Aydın", "Av. Elif Aydın"],
  ["formatUserName", { deleted: true }, "Former member", "Eski üye"],
  ["formatBarName", { barCity: "Ankara" }, "Ankara Bar", "Ankara Barosu"],
  ["formatBarName", { barCity: "Ankara", isSecondBar: true }, "Ankara No. 2 Bar", "Ankara 2 No'lu Barosu"],
])("%s(%j) is %j in English and %j in Turkish", (formatterName, value, ...expected) => {
  expect([english[formatterName](value), turkish[formatterName](value)]).toEqual(expected);
});

test("formats a time range that crosses midnight", () => {
  expect(english.formatTimeRange("2027-01-11T20:30:00Z", 45)).toBe("23:30 – 00:15");
});

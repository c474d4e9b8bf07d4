import {
  compareTurkish,
  countCharacters,
  foldText,
  getInitials,
  matchesSearch,
} from "@/utils/turkishText";

test("sorts by the Turkish alphabet", () => {
  const expected = [
    "Çorum",
    "Denizli",
    "Hakkâri",
    "Hatay",
    "Iğdır",
    "Isparta",
    "İstanbul",
    "izmir",
    "Sivas",
    "Şırnak",
    "Van",
    "Van Gölü",
  ];

  expect([...expected].reverse().sort(compareTurkish)).toEqual(expected);
});

test.each([
  ["İZMİR", "izmir"],
  ["IZMIR", "izmir"],
  ["Çağlayan", "caglayan"],
  ["kâtip", "katip"],
  [" Şanlıurfa / Merkez ", "sanliurfa merkez"],
])("folds %j to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(["", "cag", "ADLİYE çağ"])("the query %j matches word prefixes in any order", (query) => {
  expect(matchesSearch("Çağlayan Adliyesi", query)).toBe(true);
});

test("a query does not match inside a word", () => {
  expect(matchesSearch("Çağlayan Adliyesi", "layan")).toBe(false);
});

test.each([
  ["ipek", "İ"],
  ["ışıl şahin", "IŞ"],
  [" Ayşe  Nur Öztürk ", "AÖ"],
  ["O\u0308mer Koç", "ÖK"],
  ["", ""],
])("the initials of %j are %j", (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

test("counts a surrogate pair as one character", () => {
  expect(countCharacters("a👍")).toBe(2);
});

import {
  createSmsUrl,
  findPreferredNumber,
  getDialNumber,
  listPhoneNumbers,
} from "../../src/features/greetings/lib/phoneNumbers";

function listNumbers(labelByNumber, phone = null) {
  const phoneNumbers = Object.entries(labelByNumber).map(([number, label]) => ({ number, label }));
  return listPhoneNumbers({ phone }, { phoneNumbers });
}

test.each([
  ["690 000 0001", "6900000001"],
  ["(+30) 690-000.0001", "+306900000001"],
  ["\u202a+30\u00a0690\u20110000001\u202c", "+306900000001"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["030/1234567", "0301234567"],
  ["τηλ. 2100000002", "2100000002"],
])("reduces %s to %s", (text, expected) => {
  expect(getDialNumber(text)).toBe(expected);
});

test.each([
  ",12",
  ";12",
  " ext. 12",
  " x12",
  "p12",
  " εσωτ. 12",
  "#12",
  " (12)",
  " / 6900000001",
  " +306900000001",
])('ends the number before "%s"', (suffix) => {
  expect(getDialNumber(`210 000 0002${suffix}`)).toBe("2100000002");
});

test.each(["", "unknown", "2100000002 6900000001"])('finds no number in "%s"', (text) => {
  expect(getDialNumber(text)).toBeNull();
});

test("lists a number once, with or without its country code", () => {
  expect(
    listNumbers({ "+30 690 000 0001": "mobile", "0030 6900000001": "home" }, "6900000001"),
  ).toHaveLength(1);
});

test("keeps numbers that differ in their country code", () => {
  expect(listNumbers({ "+30 690 000 0001": "mobile", "+1 690 000 0001": "home" })).toHaveLength(2);
});

test.each([
  ["a mobile label", { "020 7946 0000": "home", "07700 900000": "iPhone" }],
  ["a Greek mobile prefix", { "210 000 0002": "mobile", "690 000 0001": null }],
  ["a voice line to a fax", { "210 000 0002": "faxWork", "210 000 0003": "work" }],
])("prefers %s", (_rule, labelByNumber) => {
  const phoneNumbers = listNumbers(labelByNumber);
  expect(findPreferredNumber(phoneNumbers)).toBe(phoneNumbers[1]);
});

test.each([
  ["android", "?"],
  ["ios", "&"],
])("encodes the SMS body for %s", (platform, separator) => {
  expect(createSmsUrl("+30690", "a&b #1 100% 🎉", platform)).toBe(
    `sms:+30690${separator}body=a%26b%20%231%20100%25%20%F0%9F%8E%89`,
  );
});

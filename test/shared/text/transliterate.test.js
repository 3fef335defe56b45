import { transliterateToLatin } from "../../../src/shared/lib/text/transliterate";

test.each([
  ["letter by letter", "Γιώργος", "Giorgos"],
  ["a capital that takes two letters", "Θάνος", "Thanos"],
  ["a word in capitals", "ΘΑΝΟΣ", "THANOS"],
  ["«ευ» before a vowel", "Ευάγγελος", "Evangelos"],
  ["«ευ» before a voiceless consonant", "Ευτυχία", "Eftychia"],
  ["«ευφ» with one f", "Ευφροσύνη", "Efrosyni"],
  ["«μπ» at the start and inside", "Μπάμπης", "Bambis"],
  ["«ντ» at the start", "Ντίνα", "Dina"],
  ["a digraph that a diaeresis splits", "Ταϋγέτη", "Taygeti"],
  ["decomposed accents", "Σταύρος Ταϋγέτη".normalize("NFD"), "Stavros Taygeti"],
  ["only the Greek words", "Άννα-Μαρία (Work)", "Anna-Maria (Work)"],
])("transliterates %s", (_, text, expected) => {
  expect(transliterateToLatin(text)).toBe(expected);
});

import { splitIntoWords } from "../../../src/features/contacts/lib/matching/splitIntoWords";

test.each([
  ["drops emoji and punctuation", "❤️Μαρία!(σπίτι)", ["Μαρία", "σπίτι"]],
  ["splits a double name", "Άννα-Μαρία", ["Άννα", "Μαρία"]],
  ["splits off a capital initial", "GiorgosP", ["Giorgos", "P"]],
  ["keeps a word with stray capitals", "MAria", ["MAria"]],
  ["keeps digits that stand for letters", "8anasis Ale3is", ["8anasis", "Ale3is"]],
  ["drops numbers", "1 Nikos1985", ["Nikos"]],
  ["keeps an English possessive whole", "Maria's", ["Maria's"]],
  ["expands a contraction", "ΚΩΝ/ΝΟΣ", ["Κωνσταντίνος"]],
  ["expands a contraction that splits «γγ»", "Ευαγ/λία", ["Ευαγγελία"]],
  ["expands a Greeklish contraction in Latin letters", "Pan/ths", ["Panagiotis"]],
  ["splits two names at a slash", "Μαρία/Άννα", ["Μαρία", "Άννα"]],
])("%s", (_, text, expected) => {
  expect(splitIntoWords(text)).toEqual(expected);
});

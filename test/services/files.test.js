import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "../../src/services/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
  Paths: { cache: "file:///cache" },
}));

const CONTENT = { name: "a.csv", mimeType: "text/csv", text: "\ufeffa" };
const BYTES = [0xef, 0xbb, 0xbf, 0x61];

let file;
let directory;

beforeEach(() => {
  file = {
    uri: "file:///cache/a.csv",
    size: BYTES.length,
    bytes: jest.fn().mockResolvedValue(BYTES),
    create: jest.fn(),
    delete: jest.fn(),
    write: jest.fn(),
  };
  directory = { createFile: jest.fn(() => file) };
  File.mockImplementation(() => file);
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "a.csv", uri: file.uri }],
  });
});

test("reads a picked file of any type, and deletes only its cached copy", async () => {
  expect(await files.pickFile(4)).toEqual({ name: "a.csv", bytes: BYTES });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
  expect(file.delete).toHaveBeenCalled();
});

test("does not read a file above the size limit", async () => {
  expect(await files.pickFile(3)).toEqual({ name: "a.csv", bytes: null });
  expect(file.bytes).not.toHaveBeenCalled();
});

test("returns null when the file picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(4)).toBeNull();
});

test("saves the bytes, BOM included, in the picked directory", async () => {
  expect(await files.saveFile(CONTENT)).toEqual({ isCancelled: false });
  expect(directory.createFile).toHaveBeenCalledWith("a.csv", "text/csv");
  expect([...file.write.mock.calls[0][0]]).toEqual(BYTES);
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "reports %s as a cancelled save",
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await files.saveFile(CONTENT)).toEqual({ isCancelled: true });
  },
);

test("rejects on any other failure of the directory picker", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("no activity"));
  await expect(files.saveFile(CONTENT)).rejects.toThrow("no activity");
});

test("deletes a file whose write failed", async () => {
  file.write.mockImplementation(() => {
    throw new Error("disk full");
  });
  await expect(files.saveFile(CONTENT)).rejects.toThrow("disk full");
  expect(file.delete).toHaveBeenCalled();
});

test("shares a file from the cache directory", async () => {
  await files.shareFile(CONTENT);
  expect(File).toHaveBeenLastCalledWith("file:///cache", "a.csv");
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/csv" });
});

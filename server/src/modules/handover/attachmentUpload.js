import { hash } from "node:crypto";
import { promisify } from "node:util";
import multer from "multer";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { detectContentType } from "./attachmentFormats.js";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 200;

// Control and bidirectional characters, and those that file systems reserve.
const UNSAFE_FILE_NAME_CHARACTERS = /[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]/gu;

const parseMultipart = promisify(
  multer({
    defParamCharset: "utf8",
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 1, fieldSize: 4096 },
  }).single("file"),
);

function normalizeFileName(fileName) {
  if (typeof fileName !== "string") throw createFieldError("fileName", "invalid", "must be text");

  const safeName = fileName.normalize("NFC").trim().replace(UNSAFE_FILE_NAME_CHARACTERS, "_");
  if (safeName.length > MAX_FILE_NAME_LENGTH) {
    const message = `must have at most ${MAX_FILE_NAME_LENGTH} characters`;
    throw createFieldError("fileName", "too_long", message);
  }
  return safeName;
}

/**
 * Reads the `file` part of a multipart request and checks its size and content.
 *
 * @throws {ApiError} `file_too_large`, `file_type_unsupported` or `validation_failed`.
 */
export async function readUploadedFile(request, response) {
  if (Number(request.get("Content-Length")) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError("file_too_large");
  }

  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error.code === "LIMIT_FILE_SIZE") throw new ApiError("file_too_large");
    throw createFieldError("file", "invalid", `must be one multipart file: ${error.message}`);
  }
  if (!request.file) throw createFieldError("file", "required", "is required");

  const fileName = normalizeFileName(request.body.fileName ?? request.file.originalname);
  const content = request.file.buffer;
  const contentType = await detectContentType({ fileName, content });
  if (!contentType) throw new ApiError("file_type_unsupported");
  return { fileName, contentType, content, contentHash: hash("sha256", content, "buffer") };
}

import { zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { createAttachment, PDF_CONTENT, uploadAttachment } from "../support/attachmentFactories.js";
import {
  createAssignedJob,
  createCompletedJob,
  createOpenJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";

const TEN_MEGABYTES = 10 * 1024 * 1024;
const JPEG_CONTENT = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");
const TIFF_CONTENT = Buffer.from("49492a0008000000010000010300010000000100000000000000", "hex");
const PNG_CONTENT = Buffer.from(
  "89504e470d0a1a0a0000000d4948445200000001000000010800000000000000000000000049444154",
  "hex",
);

function buildZip(entryName) {
  return Buffer.from(zipSync({ [entryName]: Buffer.from("<document/>") }));
}

function fetchAttachments(user, job) {
  return fetchAllPages(user, `/jobs/${job.id}/attachments`);
}

describe("upload", () => {
  test.each([
    ["record.PDF", PDF_CONTENT],
    ["photo.jpeg", JPEG_CONTENT],
    ["scan.png", PNG_CONTENT],
    ["scan.tif", TIFF_CONTENT],
    ["petition.docx", buildZip("word/document.xml")],
    ["petition.udf", buildZip("content.xml")],
    ["exactly-10-MB.pdf", Buffer.concat([PDF_CONTENT], TEN_MEGABYTES)],
  ])("accepts %s", async (fileName, content) => {
    const { owner, assignee, job } = await createAssignedJob();

    await uploadAttachment(owner, job, { fileName, content });

    const attachments = await fetchAttachments(assignee, job);
    expect(attachments).toMatchObject([{ fileName, sizeBytes: content.length }]);
  });

  test.each([
    ["page.pdf", "file_type_unsupported", Buffer.from("<html></html>")],
    ["photo.pdf", "file_type_unsupported", JPEG_CONTENT],
    ["record.exe", "file_type_unsupported", PDF_CONTENT],
    ["archive.docx", "file_type_unsupported", buildZip("notes.txt")],
    ["record.udf", "file_type_unsupported", PDF_CONTENT],
    ["empty.pdf", "file_type_unsupported", Buffer.alloc(0)],
    ["one-byte-over.pdf", "file_too_large", Buffer.concat([PDF_CONTENT], TEN_MEGABYTES + 1)],
    ["twice-the-limit.pdf", "file_too_large", Buffer.concat([PDF_CONTENT], 2 * TEN_MEGABYTES)],
  ])("refuses %s with %s and stores nothing", async (fileName, code, content) => {
    const { owner, job } = await createAssignedJob();

    const response = await uploadAttachment(owner, job, { fileName, content });

    expect(response.body.code).toBe(code);
    expect(await fetchAttachments(owner, job)).toEqual([]);
  });

  test("refuses a job without an assignee", async () => {
    const { owner, job } = await createOpenJob();

    const response = await uploadAttachment(owner, job);

    expect(response.body.code).toBe("job_status_conflict");
  });

  test("stores 50 of 55 concurrent uploads", async () => {
    const { owner, job } = await createAssignedJob();

    await Promise.all(
      Array.from({ length: 55 }, (_, index) =>
        uploadAttachment(owner, job, { fileName: `${index}.pdf` }),
      ),
    );

    expect(await fetchAttachments(owner, job)).toHaveLength(50);
  });

  test("returns the first attachment for a retry", async () => {
    const { owner, job } = await createAssignedJob();
    const attachment = await createAttachment(owner, job);

    const retriedAttachment = await createAttachment(owner, job);

    expect(retriedAttachment.id).toBe(attachment.id);
  });

  test.each([
    ["Duruşma tutanağı.pdf".normalize("NFD"), "Duruşma tutanağı.pdf"],
    ["../2030/418.pdf", ".._2030_418.pdf"],
    ["a\r\nb\u202e.pdf", "a__b_.pdf"],
  ])("stores the fileName field %j as %j", async (fileName, expectedName) => {
    const { owner, job } = await createAssignedJob();

    const response = await uploadAttachment(owner, job).field("fileName", fileName);

    expect(response.body.fileName).toBe(expectedName);
  });
});

describe("download", () => {
  test("returns the uploaded bytes", async () => {
    const { owner, assignee, job } = await createAssignedJob();
    const { id } = await createAttachment(owner, job);

    const response = await assignee.get(`/attachments/${id}/content`).responseType("blob");

    expect(response.body).toEqual(PDF_CONTENT);
  });

  test("is an attachment with its Turkish file name", async () => {
    const { owner, job } = await createAssignedJob();
    const { id } = await createAttachment(owner, job, { fileName: "İş.pdf" });

    const response = await owner.get(`/attachments/${id}/content`).responseType("blob");

    expect(response.headers["content-disposition"]).toMatch(
      /^attachment; .*filename\*=UTF-8''%C4%B0%C5%9F\.pdf$/,
    );
  });

  test("stays available to the owner after the assignment ends", async () => {
    const { owner, assignee, job } = await createAssignedJob();
    await createAttachment(assignee, job);

    await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });

    expect(await fetchAttachments(owner, job)).toMatchObject([{ isShared: false }]);
  });
});

describe("deleting the assignee's upload", () => {
  test.each([
    ["assigned", "assignee", 204, createAssignedJob],
    ["assigned", "owner", 403, createAssignedJob],
    ["completed", "assignee", 403, createCompletedJob],
    ["completed", "owner", 204, createCompletedJob],
  ])("in status %s, as the %s, gives %i", async (_status, role, expectedStatus, createJob) => {
    const { job, ...users } = await createJob();
    const { id } = await createAttachment(users.assignee, job);

    const response = await users[role].delete(`/attachments/${id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

test.each([
  [4, 1],
  [5, 2],
])("two uploads %i minutes apart give %i notification(s)", async (minutes, expectedCount) => {
  const { owner, assignee, job } = await createAssignedJob();
  await createAttachment(assignee, job, { fileName: "page-1.pdf" });
  clock.advance({ minutes });

  await createAttachment(assignee, job, { fileName: "page-2.pdf" });

  const types = await fetchNotificationTypes(owner);
  expect(types.filter((type) => type === "attachment_added")).toHaveLength(expectedCount);
});

import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { attachmentsApi } from "@/store/attachmentsApi";
import { selectJobUploads, uploadRemoved, uploadsQueued } from "@/store/uploadsSlice";

import { throwProblem } from "../../fakeApi/responses";
import { buildAttachment, buildPickedFile } from "../../fixtures/handover";
import { createId } from "../../fixtures/ids";
import { startTestStore } from "../../support/startTestStore";

const neverRespond = () => new Promise(() => {});

/** Queues two files, and resolves when the request for the first one has been sent. */
async function queueTwoFiles(uploadHandler) {
  const jobId = createId();
  const { store, services } = await startTestStore({
    handlers: { "POST /jobs/{id}/attachments": uploadHandler },
  });
  const sendRequest = jest.spyOn(services.httpClient, "request");
  const findUploadRequest = () =>
    sendRequest.mock.calls.flat().find(({ url }) => url.endsWith("/attachments"));

  store.dispatch(
    uploadsQueued({ jobId, kind: "document", files: [buildPickedFile(), buildPickedFile()] }),
  );
  await waitFor(() => expect(findUploadRequest()).toBeDefined());

  return {
    store,
    firstRequest: findUploadRequest(),
    getUploads: () => selectJobUploads(store.getState(), jobId),
  };
}

test("uploads one file at a time", async () => {
  const { getUploads } = await queueTwoFiles(neverRespond);

  expect(getUploads()).toMatchObject([{ status: "uploading" }, { status: "queued" }]);
});

test("records the progress of the request", async () => {
  const { firstRequest, getUploads } = await queueTwoFiles(neverRespond);

  firstRequest.onUploadProgress({ progress: 0.4 });

  expect(getUploads()[0].progress).toBe(0.4);
});

test("aborts the request of a removed upload", async () => {
  const { store, firstRequest, getUploads } = await queueTwoFiles(neverRespond);

  store.dispatch(uploadRemoved(getUploads()[0].id));

  await waitFor(() => expect(firstRequest.signal.aborted).toBe(true));
});

test("continues with the next file after a failure", async () => {
  const uploadHandler = jest
    .fn(neverRespond)
    .mockImplementationOnce(() => throwProblem("internal_error"));

  const { getUploads } = await queueTwoFiles(uploadHandler);

  await waitFor(() =>
    expect(getUploads()).toMatchObject([{ status: "failed" }, { status: "uploading" }]),
  );
});

test("reads the error code of a refused download from its binary body", async () => {
  function refuseDownload() {
    throw new AxiosError("HTTP 404", AxiosError.ERR_BAD_REQUEST, null, null, {
      status: 404,
      headers: { "content-type": "application/problem+json; charset=utf-8" },
      data: new TextEncoder().encode('{"code":"not_found"}'),
    });
  }
  const { store } = await startTestStore({
    handlers: { "GET /attachments/{id}/content": refuseDownload },
  });

  const { error } = await store.dispatch(
    attachmentsApi.endpoints.shareAttachment.initiate(buildAttachment()),
  );

  expect(error).toEqual({ code: "not_found" });
});

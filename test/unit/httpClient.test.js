import { createHttpClient } from "@/services/httpClient";

test("a request times out after 15 seconds", async () => {
  const adapter = jest.fn(async () => ({ status: 204, headers: {} }));

  await createHttpClient({ baseURL: "https://api.invalid", adapter }).get("/me");

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

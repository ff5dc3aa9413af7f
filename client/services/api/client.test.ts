import { describeError } from "@/lib/core/error-messages";
import { createApiClient } from "@/services/api/client";
import { createFakePhone } from "@/testing/fake-phone";
import { ErrorReply } from "@/testing/fake-server";

async function createClient({ isOnline = true } = {}) {
  const { services, server } = await createFakePhone();
  return {
    server,
    api: createApiClient({ ...services, isOnline: () => isOnline, getHeaders: () => ({}) }),
  };
}

test("an offline phone sends nothing", async () => {
  const { api, server } = await createClient({ isOnline: false });

  await expect(api.post("/join")).rejects.toMatchObject({ code: "network_unreachable" });

  expect(server.listRequests("POST /join")).toEqual([]);
});

test("a read is retried after a 503", async () => {
  const { api, server } = await createClient();
  server.setRoute(
    "GET /categories",
    jest.fn().mockRejectedValueOnce(new ErrorReply(503, {})).mockResolvedValue([]),
  );

  const [response] = await Promise.all([
    api.get("/categories"),
    jest.advanceTimersByTimeAsync(1000),
  ]);

  expect(response.data).toEqual([]);
});

test("a proxy's error page is reported as service_unavailable", async () => {
  const { api, server } = await createClient();
  server.setError("POST /join", 502, {});

  await expect(api.post("/join")).rejects.toMatchObject({ code: "service_unavailable" });
});

test("a proxy's page with status 200 is not treated as success", async () => {
  const { api, server } = await createClient();
  server.setRoute("POST /bookings", () => "<html>Sign in to this network</html>");

  await expect(api.post("/bookings")).rejects.toMatchObject({ code: "service_unavailable" });
});

test("a proxy's 413 is reported as body_too_large, which is not retried", async () => {
  const { api, server } = await createClient();
  server.setError("POST /sync", 413, "<html>Request Entity Too Large</html>");

  await expect(api.post("/sync")).rejects.toMatchObject({ code: "body_too_large" });
});

test("an error code from a newer server gets a general message", async () => {
  const { api, server } = await createClient();
  server.setError("POST /join", 409, JSON.parse('{"code": "barn_is_full"}'));

  expect(await api.post("/join").catch(describeError)).toBe(
    "Something went wrong. Please try again.",
  );
});

test.each([
  [{ code: "limit_reached" }, /no room for more/],
  [{ code: "limit_reached", reason: "too_many_barns" }, /up to 20 barns/],
  [{ code: "validation_failed", reason: "unusable_photo" }, /JPEG, PNG or WebP/],
] as const)("the refusal %j is explained", async (body, expectedMessage) => {
  const { api, server } = await createClient();
  server.setError("POST /barns", 409, body);

  expect(await api.post("/barns").catch(describeError)).toMatch(expectedMessage);
});

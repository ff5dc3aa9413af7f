import { Accounts } from "@/services/accounts";
import { getInstantInDays } from "@/testing/dates";
import { createFakePhone } from "@/testing/fake-phone";

const REFRESH_RESPONSE = { accountId: "account", token: "new-token" };

async function createSignedInAccounts(tokenAgeDays: number) {
  const { services, server } = await createFakePhone();
  const accounts = new Accounts(services, () => true);
  accounts.setCredentials({ accountId: "account", token: "old-token" }, null);
  await accounts.persistCredentials("account");
  jest.setSystemTime(Date.parse(getInstantInDays(tokenAgeDays)));

  async function loadStoredToken() {
    const restoredAccounts = new Accounts(services, () => true);
    await restoredAccounts.restoreCredentials("account");
    return restoredAccounts.getToken("account");
  }

  return { accounts, server, loadStoredToken };
}

test.each([
  [29, "old-token"],
  [30, "new-token"],
])("after %i days the stored token is %s", async (tokenAgeDays, expectedToken) => {
  const { accounts, server, loadStoredToken } = await createSignedInAccounts(tokenAgeDays);
  server.setRoute("POST /auth/refresh", () => REFRESH_RESPONSE);

  await accounts.refreshTokenIfDue("account");

  expect(await loadStoredToken()).toBe(expectedToken);
});

test("a failed refresh keeps the old token", async () => {
  const { accounts, server, loadStoredToken } = await createSignedInAccounts(30);
  server.setError("POST /auth/refresh", 503, { code: "service_unavailable" });

  await accounts.refreshTokenIfDue("account");

  expect(await loadStoredToken()).toBe("old-token");
});

test("a refresh that ends after a sign-out stores no token", async () => {
  const { accounts, server, loadStoredToken } = await createSignedInAccounts(30);
  server.setRoute("POST /auth/refresh", async () => {
    await accounts.deleteCredentials("account");
    return REFRESH_RESPONSE;
  });

  await accounts.refreshTokenIfDue("account");

  expect(await loadStoredToken()).toBeNull();
});

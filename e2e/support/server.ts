import type { APIRequestContext } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type {
  CreateBarnResponse,
  NewBooking,
  PullResponse,
  PushResponse,
  TokenResponse,
} from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

import { BARN_TIME_ZONE } from "./dates";
import type { TestLogin } from "../../dev/app/panel/TestLoginList";

export type Login = Pick<TestLogin, "email" | "profileId">;
export type StaffedBarn = Record<"owner" | "trainer" | "client", Login>;

/** Arranges and inspects data through the development server's API. */
export class Server {
  constructor(
    private readonly request: APIRequestContext,
    readonly url: string,
  ) {}

  /**
   * Seeds a private copy of the sample barns, and returns a lookup of its logins by name.
   * `isBusy` gives Maple Stables all 70 riders and 12 lesson horses, which takes longer.
   */
  async createSampleBarns({ isBusy = false } = {}) {
    const logins = await this.sendRequest<TestLogin[]>("POST", "/dev/sample-barns", { isBusy });
    return (displayName: string, barnName = "Maple Stables"): Login => {
      const login = logins.find(
        (other) => other.displayName === displayName && other.barnName === barnName,
      );
      if (!login) throw new Error(`no test login has displayName ${displayName} at ${barnName}`);
      return login;
    };
  }

  /** Creates a trial barn that has only its defaults, and returns its owner's login. */
  async createBarn(name = "Maple Stables"): Promise<Login> {
    const email = generateEmail();
    const listing = {
      id: randomUUID(),
      name,
      timeZone: BARN_TIME_ZONE,
      newCategoryNames: ["Jumping"],
    };
    const { profile } = await this.sendAs<CreateBarnResponse>(
      { email, profileId: "" },
      "POST",
      "/barns",
      listing,
    );
    return { email, profileId: profile.id };
  }

  /** Joins with the barn's code. Pass another login's `email` to share its account. */
  async joinBarn(
    owner: Login,
    role: "trainer" | "client",
    displayName: string,
    email = generateEmail(),
  ) {
    const { joinCode } = await this.fetchBarn(owner);
    const login = { email, profileId: randomUUID() };
    const isTrainer = role === "trainer";
    await this.sendAs(login, "POST", "/join", {
      id: login.profileId,
      joinCode,
      role,
      displayName,
      offersLessons: isTrainer,
      offersTraining: isTrainer,
    });
    return login;
  }

  /** Joins as a trainer, whom `owner` approves. */
  async addTrainer(owner: Login, displayName: string, email = generateEmail()) {
    const trainer = await this.joinBarn(owner, "trainer", displayName, email);
    await this.sendAs(owner, "POST", `/memberships/${trainer.profileId}/approve`);
    return trainer;
  }

  /** Creates a trial barn with the trainer Sarah Cole and her client Emma Ward. */
  async createStaffedBarn(): Promise<StaffedBarn> {
    const owner = await this.createBarn();
    const trainer = await this.addTrainer(owner, "Sarah Cole");
    const client = await this.joinBarn(owner, "client", "Emma Ward");
    await this.pushMutations(owner, {
      type: "assignClientTrainer",
      payload: { clientProfileId: client.profileId, trainerProfileId: trainer.profileId },
    });
    return { owner, trainer, client };
  }

  /** Sets the ends of a trial and a subscription in days from now; negative days lie in the past. */
  changeAccess({ profileId }: Login, days: { trialDays: number; subscriptionDays?: number }) {
    return this.sendRequest("PUT", "/dev/access", { profileId, ...days });
  }

  /** Lists the messages that the mail sink has received over SMTP, newest first. */
  listEmails(recipient: string) {
    return this.sendRequest<{ subject: string; body: string }[]>(
      "GET",
      `/dev/emails?${new URLSearchParams({ recipient })}`,
    );
  }

  pullSnapshot(login: Login) {
    return this.sendAs<PullResponse>(login, "GET", "/sync");
  }

  async fetchBarn(owner: Login) {
    const { barn } = await this.pullSnapshot(owner);
    if (!barn || !("joinCode" in barn) || !barn.joinCode) {
      throw new Error(`profile ${owner.profileId} must have role barn`);
    }
    return { ...barn, joinCode: barn.joinCode };
  }

  createBookings(login: Login, ...bookings: NewBooking[]) {
    return this.sendAs(login, "POST", "/bookings", { bookings });
  }

  async pushMutations(login: Login, ...drafts: MutationDraft[]) {
    const mutations = drafts.map((draft) => ({
      ...draft,
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
    }));
    const { results } = await this.sendAs<PushResponse>(login, "POST", "/sync", { mutations });
    const failure = results.find(({ status }) => status !== "applied");
    if (failure) throw new Error(`a mutation was not applied: ${JSON.stringify(failure)}`);
  }

  async sendAs<Body>({ email, profileId }: Login, method: string, path: string, data?: object) {
    const { token } = await this.sendRequest<TokenResponse>("POST", "/dev/tokens", { email });
    return this.sendRequest<Body>(method, path, data, {
      Authorization: `Bearer ${token}`,
      "X-Profile-Id": profileId,
    });
  }

  private async sendRequest<Body>(
    method: string,
    path: string,
    data?: object,
    headers = {},
  ): Promise<Body> {
    const response = await this.request.fetch(this.url + path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
      maxRetries: 1,
      // Seeding the sample barns can outlast `actionTimeout`; the timeout of the test applies.
      timeout: 0,
    });
    return JSON.parse((await response.text()) || "null");
  }
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@test.example.com`;
}

/** Tests share one server, and so one barn list. */
export function generateBarnName() {
  return `Willow Creek ${randomUUID().slice(0, 8)}`;
}

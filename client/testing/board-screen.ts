import type { BarnRecords } from "@/lib/core/records";
import { buildRecords } from "@/testing/builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

export async function renderBoard(profileId: string, records: Partial<BarnRecords>, view?: string) {
  const app = await renderApp({ profileId, records: buildRecords(records) });
  await pressButton(/Open the Board/);
  if (view) await pressControl("radio", view);
  return app;
}

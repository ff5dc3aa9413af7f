import type { Phone } from "./phone";

/** Counts every tap that the page receives while `performTask` runs. Typing is not a tap. */
export async function countTaps({ page }: Phone, performTask: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  await performTask();
  return counter.evaluate(({ tapCount }) => tapCount);
}

import { useAccess } from "@/hooks/useClock";
import type { FormBlocker } from "@/lib/booking-forms/form";

export function useAccessBlocker(): FormBlocker | undefined {
  const { status } = useAccess();
  if (status === "barn_expired") return "barnExpired";
  return status === "member_expired" ? "memberExpired" : undefined;
}

import { useAccess } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { canWrite } from "@/lib/core/access";

/** True for the barn and for a trainer who offers lessons, while they have write access. */
export function useCanScheduleLessons(): boolean {
  const { role, offersLessons } = useProfile();
  return canWrite(useAccess()) && (role === "barn" || (role === "trainer" && offersLessons));
}

import { Stack } from "@/navigation/stack";
import { VenueBoardScreen } from "@/screens/home/board/VenueBoardScreen";
import { CombinedScheduleScreen } from "@/screens/home/CombinedScheduleScreen";

export type HomeRoutes = {
  CombinedSchedule: undefined;
  VenueBoard: { date?: string };
};

export const HOME_SCREENS = (
  <>
    <Stack.Screen name="CombinedSchedule" component={CombinedScheduleScreen} />
    <Stack.Screen name="VenueBoard" component={VenueBoardScreen} />
  </>
);

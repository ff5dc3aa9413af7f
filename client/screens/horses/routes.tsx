import { Stack } from "@/navigation/stack";
import { RidersWithoutHorseScreen } from "@/screens/horses/assignment/RidersWithoutHorseScreen";
import { HorseDetailScreen } from "@/screens/horses/detail/HorseDetailScreen";
import { EditHorseScreen } from "@/screens/horses/edit/EditHorseScreen";
import { EditRestPeriodScreen } from "@/screens/horses/edit/EditRestPeriodScreen";
import { HorsesScreen } from "@/screens/horses/list/HorsesScreen";

export type HorseRoutes = {
  Horses: undefined;
  HorseDetail: { horseId: string };
  EditHorse: { horseId?: string; ownerProfileId?: string };
  EditRestPeriod: { horseId: string; restPeriodId?: string };
  RidersWithoutHorse: undefined;
};

export const HORSE_SCREENS = (
  <>
    <Stack.Screen name="Horses" component={HorsesScreen} />
    <Stack.Screen name="HorseDetail" component={HorseDetailScreen} />
    <Stack.Screen name="EditHorse" component={EditHorseScreen} />
    <Stack.Screen name="EditRestPeriod" component={EditRestPeriodScreen} />
    <Stack.Screen name="RidersWithoutHorse" component={RidersWithoutHorseScreen} />
  </>
);

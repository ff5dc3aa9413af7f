import { useNavigation } from "@react-navigation/native";

import { isGroupClass, type UpcomingItem } from "@/lib/members/upcoming";

/** Returns a function that opens a booking or a class. */
export function useOpenItem(): (item: UpcomingItem) => void {
  const navigation = useNavigation();
  return (item) =>
    isGroupClass(item)
      ? navigation.navigate("GroupClassDetail", { groupClassId: item.id })
      : navigation.navigate("BookingDetail", { bookingId: item.id });
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/IllustratedMessage";
import { useProfile, useRecords } from "@/hooks/useProfileSession";

/** What every tab shows to a pending, rejected or removed profile. */
export function MembershipNotice(): ReactNode {
  const navigation = useNavigation();
  const { state } = useProfile();
  const { barn } = useRecords();
  if (state === "pending") {
    return (
      <IllustratedMessage title="Waiting for approval" message={`${barn.name} has your request.`} />
    );
  }
  return (
    <IllustratedMessage
      title={state === "rejected" ? "Request declined" : "No longer a member"}
      message={`Talk to ${barn.name} if this is a mistake.`}
      action={{ label: "Join a barn", onPress: () => navigation.navigate("Welcome") }}
    />
  );
}

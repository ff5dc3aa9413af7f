import type { PickerOption } from "@/components/forms/Picker";
import { Avatar } from "@/components/images/Avatar";
import type { Profile } from "@/lib/core/records";

export function buildProfileOption({ id, displayName }: Profile): PickerOption<string> {
  return { value: id, label: displayName, leading: <Avatar name={displayName} size={38} /> };
}

import { Avatar } from "@/components/Avatar";
import type { PickerOption } from "@/components/forms/Picker";
import type { Profile } from "@/lib/records";

export function buildProfileOption({ id, displayName }: Profile): PickerOption<string> {
  return { value: id, label: displayName, leading: <Avatar name={displayName} size={38} /> };
}

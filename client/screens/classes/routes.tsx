import type { ClassPrefill } from "@/lib/group-classes/creation";
import { Stack } from "@/navigation/stack";
import { GroupClassDetailScreen } from "@/screens/classes/detail/GroupClassDetailScreen";
import { CreateGroupClassScreen } from "@/screens/classes/form/CreateGroupClassScreen";
import { EditGroupClassScreen } from "@/screens/classes/form/EditGroupClassScreen";

export type ClassRoutes = {
  GroupClassDetail: { groupClassId: string };
  /** `templateClassId` names a cancelled class whose details the form starts with. */
  CreateGroupClass: ClassPrefill & { templateClassId?: string };
  EditGroupClass: { groupClassId: string };
};

export const CLASS_SCREENS = (
  <>
    <Stack.Screen name="GroupClassDetail" component={GroupClassDetailScreen} />
    <Stack.Screen name="CreateGroupClass" component={CreateGroupClassScreen} />
    <Stack.Screen name="EditGroupClass" component={EditGroupClassScreen} />
  </>
);

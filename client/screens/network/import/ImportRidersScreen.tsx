import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { IconNote } from "@/components/messages/IconNote";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useStableIds } from "@/hooks/forms/useStableIds";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { isUsingLevels } from "@/lib/booking-rules/levels";
import { formatCount } from "@/lib/core/text";
import { canManageBarn } from "@/lib/permissions";
import { ImportPreview } from "@/screens/network/import/ImportPreview";
import { parseRoster, type Roster } from "@/screens/network/import/model/roster";
import { OutcomeScreen } from "@/screens/network/OutcomeScreen";

const TITLE = "Paste a list";

export function ImportRidersScreen(): ReactNode {
  const records = useRecords();
  const canManage = useWritePermission(canManageBarn);
  const getRiderId = useStableIds();
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [roster, setRoster] = useState<Roster>();
  const [addedCount, setAddedCount] = useState(0);
  useDiscardGuard(text.trim() !== "" && addedCount === 0);

  function openPreview(): void {
    const result = parseRoster(text, records);
    if ("errorMessage" in result) setErrorMessage(result.errorMessage);
    else setRoster(result);
  }

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  if (addedCount > 0) {
    return (
      <OutcomeScreen
        screenTitle={TITLE}
        title={`${formatCount(addedCount, "rider")} added`}
        message="You and your trainers can book for them now. When one joins under the same name, Home offers to link them."
      />
    );
  }
  if (roster) {
    return (
      <ImportPreview
        roster={roster}
        getRiderId={getRiderId}
        onChangeColumns={(columns) => setRoster({ ...roster, columns })}
        onEditText={() => setRoster(undefined)}
        onAdded={setAddedCount}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={records.barn.name}
      footer={<Button label="Check the list" isDisabled={!canManage} onPress={openPreview} />}
    >
      <AccessBanner />
      <Text color="secondaryText">
        Copy your riders from a spreadsheet or a note, one to a line. Names are enough; phone{" "}
        {isUsingLevels(records) ? "numbers, trainers and levels" : "numbers and trainers"} come
        along if they’re there.
      </Text>
      <TextField
        label="Your riders"
        placeholder={"Ava Lin, 845-555-0142, Sarah\nLeo Grant, 845-555-0188, Tom"}
        value={text}
        onChangeText={changeText}
        errorMessage={errorMessage}
        multiline
        numberOfLines={8}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <IconNote icon="eye-outline" text="You check a preview before anyone is added." />
    </Screen>
  );
}

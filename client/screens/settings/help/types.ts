import type { IconName } from "@/components/base/Icon";
import type { Tone } from "@/constants/theme";
import type { BarnRecords } from "@/lib/core/records";

interface HelpEntry {
  question: string;
  answer: string;
  /** Hides an entry about an optional feature from a barn that does not use it. */
  isRelevant?: (records: BarnRecords) => boolean;
}

export interface HelpTopic {
  title: string;
  summary: string;
  icon: IconName;
  tone: Tone;
  entries: HelpEntry[];
}

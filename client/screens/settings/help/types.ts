import type { IconName } from "@/components/base/Icon";
import type { Tone } from "@/constants/theme";

export interface HelpTopic {
  title: string;
  summary: string;
  icon: IconName;
  tone: Tone;
  entries: { question: string; answer: string }[];
}

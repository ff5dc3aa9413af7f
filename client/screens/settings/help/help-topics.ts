import { OFFLINE_TOPIC, SUBSCRIPTION_TOPIC } from "@/screens/settings/help/general-topics";
import { PRIVACY_TOPIC } from "@/screens/settings/help/privacy-topic";
import { BARN_OWNER_TOPIC, RIDER_TOPIC, TRAINER_TOPIC } from "@/screens/settings/help/role-topics";
import { TOOLS_TOPIC } from "@/screens/settings/help/tools-topic";
import type { HelpTopic } from "@/screens/settings/help/types";
import type { HelpTopicId } from "@/types/routes";

export const HELP_TOPICS: Record<HelpTopicId, HelpTopic> = {
  riders: RIDER_TOPIC,
  trainers: TRAINER_TOPIC,
  barnOwners: BARN_OWNER_TOPIC,
  tools: TOOLS_TOPIC,
  offline: OFFLINE_TOPIC,
  subscriptions: SUBSCRIPTION_TOPIC,
  privacy: PRIVACY_TOPIC,
};

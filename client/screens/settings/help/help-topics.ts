import {
  OFFLINE_TOPIC,
  PRIVACY_TOPIC,
  SUBSCRIPTION_TOPIC,
} from "@/screens/settings/help/general-topics";
import { BARN_OWNER_TOPIC, RIDER_TOPIC, TRAINER_TOPIC } from "@/screens/settings/help/role-topics";
import type { HelpTopic } from "@/screens/settings/help/types";
import type { HelpTopicId } from "@/types/routes";

export const HELP_TOPICS: Record<HelpTopicId, HelpTopic> = {
  riders: RIDER_TOPIC,
  trainers: TRAINER_TOPIC,
  barnOwners: BARN_OWNER_TOPIC,
  offline: OFFLINE_TOPIC,
  subscriptions: SUBSCRIPTION_TOPIC,
  privacy: PRIVACY_TOPIC,
};

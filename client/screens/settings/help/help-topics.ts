import {
  OFFLINE_TOPIC,
  PRIVACY_TOPIC,
  SUBSCRIPTION_TOPIC,
} from "@/screens/settings/help/general-topics";
import { BARN_OWNER_TOPIC, RIDER_TOPIC, TRAINER_TOPIC } from "@/screens/settings/help/role-topics";

export const HELP_TOPICS = {
  riders: RIDER_TOPIC,
  trainers: TRAINER_TOPIC,
  barnOwners: BARN_OWNER_TOPIC,
  offline: OFFLINE_TOPIC,
  subscriptions: SUBSCRIPTION_TOPIC,
  privacy: PRIVACY_TOPIC,
};

export type HelpTopicId = keyof typeof HELP_TOPICS;

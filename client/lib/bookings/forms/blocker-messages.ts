import type { FormBlocker } from "@/lib/bookings/forms/form";
import type { Profile } from "@/lib/core/records";
import { canManageBarn, isClient } from "@/lib/permissions";
import type { NewBooking } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

export interface BlockerSubject {
  blocker: FormBlocker;
  kind: NewBooking["kind"];
  /** The trainer who lacks hours or a horse limit. */
  trainer?: Profile;
}

interface BlockerMessage {
  title: string;
  message: string;
  actionLabel: string;
  route: StackRoute;
}

type NextStep = Pick<BlockerMessage, "actionLabel" | "route">;

const OPEN_NETWORK: NextStep = {
  actionLabel: "Open Network",
  route: { name: "Tabs", params: { screen: "Network" } },
};
const OPEN_HISTORY: NextStep = {
  actionLabel: "Open History",
  route: { name: "Tabs", params: { screen: "History" } },
};
const OPEN_SUBSCRIPTION: NextStep = {
  actionLabel: "See plans",
  route: { name: "Subscription", params: undefined },
};

export function describeBlocker(
  { blocker, kind, trainer }: BlockerSubject,
  viewer: Profile,
): BlockerMessage {
  const offer = kind === "lesson" ? "lessons" : "training";
  switch (blocker) {
    case "barnExpired":
      return {
        title: "Booking is on hold",
        message: "It opens again when the barn renews.",
        ...(canManageBarn(viewer) ? OPEN_SUBSCRIPTION : OPEN_HISTORY),
      };
    case "memberExpired":
      return {
        title: "Renew to book again",
        message: "Your existing bookings still stand.",
        ...OPEN_SUBSCRIPTION,
      };
    case "noAssignedTrainer":
      return {
        title: "No trainer yet",
        message: `Ask the barn to assign you a trainer. Then you can book ${offer} here.`,
        ...OPEN_NETWORK,
      };
    case "trainerExpired":
      return {
        title: "Your trainer isn’t taking bookings",
        message: "They need to renew first. The barn can also assign you another trainer.",
        ...OPEN_NETWORK,
      };
    case "notOffered":
      return isClient(viewer)
        ? {
            title: `Your trainer doesn’t offer ${offer}`,
            message: "Ask the barn to assign you a trainer who does.",
            ...OPEN_NETWORK,
          }
        : {
            title: `You don’t offer ${offer}`,
            message: `Add ${offer} to your profile to take bookings here.`,
            actionLabel: "Edit profile",
            route: { name: "EditProfile", params: { profileId: viewer.id } },
          };
    case "noTrainers":
      return {
        title: `No trainer for ${offer}`,
        message: "Invite a trainer with your join code, or add yourself if you teach.",
        ...OPEN_NETWORK,
      };
    case "noClients":
      return canManageBarn(viewer)
        ? {
            title: "No clients yet",
            message: "Share your join code from Network, or add a rider who doesn’t use the app.",
            actionLabel: "Add a rider",
            route: { name: "AddRider", params: undefined },
          }
        : {
            title: "No clients yet",
            message: "Once clients join the barn, you can book their lessons here.",
            ...OPEN_NETWORK,
          };
    case "noHorses":
      return {
        title: "No horses yet",
        message: "A training day is a day when a trainer works with a horse. Add one to book it.",
        actionLabel: "Add a horse",
        route: { name: "EditHorse", params: {} },
      };
    case "noHours":
    case "noHorseLimit":
      return describeMissingAvailability(kind, trainer ?? viewer, viewer);
  }
}

const AVAILABILITY_SETTINGS = {
  lesson: { name: "lesson hours", routeName: "LessonHours" },
  training: { name: "horse limits", routeName: "HorseLimits" },
} as const;

function describeMissingAvailability(
  kind: NewBooking["kind"],
  trainer: Profile,
  viewer: Profile,
): BlockerMessage {
  const { name, routeName } = AVAILABILITY_SETTINGS[kind];
  const subject = trainer.id === viewer.id ? "you have" : `${trainer.displayName} has`;
  const openEditor: NextStep = {
    actionLabel: `Set ${name}`,
    route: { name: routeName, params: { trainerProfileId: trainer.id } },
  };
  return {
    title: `No ${name} yet`,
    message: `Booking opens once ${subject} ${name}.`,
    ...(isClient(viewer) ? OPEN_NETWORK : openEditor),
  };
}

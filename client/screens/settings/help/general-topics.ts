import type { HelpTopic } from "@/screens/settings/help/types";

export const OFFLINE_TOPIC: HelpTopic = {
  title: "Without signal",
  summary: "What works in the barn aisle",
  icon: "cloud-offline-outline",
  tone: "neutral",
  entries: [
    {
      question: "What works without signal?",
      answer:
        "Nearly everything. Your phone keeps its own copy of the schedule, so you can read, book, move, cancel and change hours. Your changes are saved on the phone, and sent when Tackboard is open and has signal.",
    },
    {
      question: "What does “Not sent yet” mean?",
      answer:
        "The barn hasn’t received that change, so the time isn’t yours for certain. A cancellation, too, only counts once it arrives. Home shows how many changes are waiting: tap View to see or discard them.",
    },
    {
      question: "What if someone takes the same time?",
      answer:
        "The booking that reaches the barn first stands. The other isn’t booked, and whoever made it is told why and offered the nearest free times.",
    },
    {
      question: "What if two people edit the same thing?",
      answer:
        "If you changed different details, such as a horse’s name and its notes, both changes are kept. If you changed the same one, the later edit is kept. Yours is never lost: it is quoted in your inbox, or waits in Unsaved changes, where “Use mine” puts it back.",
    },
    {
      question: "What needs signal?",
      answer:
        "Signing in, joining, creating, leaving or deleting a barn, subscribing, changing photos, and changing or deleting your account. A barn also needs it to add, approve, link or remove members, and to replace its join code.",
    },
    {
      question: "Will I still get reminders?",
      answer:
        "Yes. With notifications on in Settings, your phone reminds you of lessons by itself. News of other people’s changes arrives when Tackboard is open and has signal. Add your email to hear of them at other times too.",
    },
  ],
};

export const SUBSCRIPTION_TOPIC: HelpTopic = {
  title: "Subscriptions",
  summary: "Your free trial, and what comes after",
  icon: "card-outline",
  tone: "warning",
  entries: [
    {
      question: "When does the free trial start?",
      answer:
        "A barn’s 30 days start when it is created. A trainer’s or client’s start when the barn lets them in. You can book and change everything during that time. If you subscribe early, your unused free days are added to the time you buy.",
    },
    {
      question: "Who needs a subscription?",
      answer:
        "Each barn, trainer and client profile has its own, monthly or yearly. The barn’s also covers its owner’s trainer profile. Riders without a phone need none. Subscriptions are all that Tackboard earns from.",
    },
    {
      question: "When is a barn listed?",
      answer:
        "Once it has subscribed and its free trial is over. Until then, people join in person with the join code. A barn that subscribes early keeps its free days.",
    },
    {
      question: "What if mine runs out?",
      answer:
        "Your profile becomes read-only. Your bookings stand, and Home, History and Network keep updating. A trainer who is read-only takes no new bookings. Subscribe, and everything works again.",
    },
    {
      question: "What does “Barn paused” mean?",
      answer:
        "The barn’s own subscription has ended, so nobody there can book or change anything. Nothing is deleted, and it all comes back when the barn renews. Your own subscription keeps running meanwhile, unless you cancel it.",
    },
    {
      question: "How do I cancel or restore?",
      answer:
        "Cancel in your phone’s app store, and you keep the time that you paid for. Removing a profile or deleting your account doesn’t cancel it. If you paid and it doesn’t show, open Subscription in Settings and tap “Restore a purchase”.",
    },
  ],
};

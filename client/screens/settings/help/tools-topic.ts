import type { HelpTopic } from "@/screens/settings/help/types";

export const TOOLS_TOPIC: HelpTopic = {
  title: "More tools",
  summary: "Optional, for when you need them",
  icon: "add-circle-outline",
  tone: "primary",
  entries: [
    {
      question: "Where do I find them?",
      answer:
        "Under More tools in the menu. Every member can share their profile there. The rest is for the barn to set up, and joins its menu once it is in use.",
    },
    {
      question: "Can the barn limit what clients book?",
      answer:
        "Yes. Under Booking rules, set the notice for bookings and cancellations, how far ahead clients book, and how many lessons they can have coming up. You can also keep private lessons for staff to book.",
    },
    {
      question: "How do I keep beginners out of a class?",
      answer:
        "Open Levels and give each rider one. Then set a minimum level on the class, or on a lesson horse. Clients below a class’s level can’t sign up; you and your trainers are only warned. Suggested horses suit each rider’s level.",
    },
    {
      question: "Can Tackboard count prepaid lessons?",
      answer:
        "Yes. Under Packages, give a client a number of lessons or training days, or monthly tuition for their repeating bookings. No-shows and late cancellations count unless you open the booking and waive it; a skipped training day doesn’t. “By rider” in History then shows what is left, and what to bill.",
    },
    {
      question: "Who earns a make-up?",
      answer:
        "A client on tuition. A lesson that the barn cancels always earns one. So does one that they cancel in time, up to your monthly limit.",
    },
    {
      question: "Can a second parent or an assistant help?",
      answer:
        "Yes. Tap “Share this profile”, invite them and send the code. Up to four people can use your profile with their own phone and email, and get its messages. They can’t delete it, and you can stop sharing whenever you have signal.",
    },
    {
      question: "How does a barn get a new owner?",
      answer:
        "Share the barn’s profile with them, tap their email and choose “Hand over the barn”. A parent hands a profile to a grown child in the same way.",
    },
  ],
};

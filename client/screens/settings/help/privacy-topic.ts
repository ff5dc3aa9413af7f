// Each sentence must hold for the server's `sync/visibility.py` and `account_deletion.py`.
import { isUsingLevels } from "@/lib/booking-rules/levels";
import { isUsingPackages } from "@/lib/credits/balances";
import type { HelpTopic } from "@/screens/settings/help/types";

export const PRIVACY_TOPIC: HelpTopic = {
  title: "Privacy",
  summary: "Who sees what, and what we keep",
  icon: "lock-closed-outline",
  tone: "offSite",
  entries: [
    {
      question: "Where is my data?",
      answer:
        "Your schedule is read from your phone’s own copy. Our server holds what you and your barn enter, such as names, contact details, horses, photos, bookings and notes. It sends each phone only what its profile may see. Everyone who uses a profile sees the same.",
    },
    {
      question: "Who sees my name?",
      answer:
        "Members of your barn see your name, your role and the state of your membership. A client sees other clients only once the barn has given them a trainer. The barn also sees when your free trial or subscription ends.",
    },
    {
      question: "Who sees my bookings?",
      answer:
        "You, the booking’s trainer and the barn, notes included. Other members see only that the trainer and the venue are busy then, and other trainers which lesson horse is in use. Clients see how many spots a class has left, never who is in it or waiting. The barn and all its trainers see who is going to an event.",
    },
    {
      question: "Who sees my horses?",
      answer:
        "You, the trainers and the barn. If staff put another rider on your horse, that rider sees its name, and you see that it’s booked.",
    },
    {
      question: "Who sees my contact details?",
      answer:
        "The barn and all its trainers see a client’s number, emergency contacts and safety note. Other clients never do. Every member sees the barn’s and the trainers’ numbers. Only the barn sees a trainer’s emergency contacts and safety note.",
    },
    {
      question: "Who sees my email?",
      answer:
        "We use it for sign-in codes and, unless you turn them off, updates. Staff can tell whether updates reach you, but don’t see the address. If you use someone else’s profile, that person does.",
    },
    {
      question: "Who sees my level?",
      answer: "You, the trainers and the barn.",
      isRelevant: isUsingLevels,
    },
    {
      question: "Who sees my packages and tuition?",
      answer: "Only you and the barn. You both see the paid mark and the note.",
      isRelevant: isUsingPackages,
    },
    {
      question: "What do people outside my barn see?",
      answer:
        "A listed barn’s card: its name, description, location, time zone, categories, website and cover photo. If a trainer teaches at two barns, each sees when they are busy at the other, and nothing more.",
    },
    {
      question: "What else does Tackboard keep?",
      answer:
        "When you signed in, which changes you made, your subscription’s plan and dates, and your phone’s language and clock format, for emails. Inbox messages are erased after 90 days. We never see your card.",
    },
    {
      question: "Does Tackboard track me?",
      answer:
        "No. There are no ads, no feed and no analytics, and the app never reads your location. Our server logs each request with its internet address, and uses the address to limit abuse.",
    },
    {
      question: "What about crash reports?",
      answer:
        "If the app crashes, it sends a report to Bugsnag, a crash reporting service. The report holds the error, the app’s version, and technical details such as your phone’s model and system. It has no name, email or device ID. Without signal, it is dropped.",
    },
    {
      question: "How do I erase my data?",
      answer:
        "In Settings, removing a profile erases its copy on this phone, and leaving a barn erases your contact details there. Deleting your account also erases your email, your name, your horses’ names, notes and photos, your notes on bookings and events, and the messages that mention you. Upcoming bookings are cancelled, and past ones stay with the barn under “Former member”. If you own a barn, it is deleted too.",
    },
    {
      question: "What can’t be erased?",
      answer:
        "Emails that were already sent, what your barn has printed or exported, notes on its lesson horses, and your name where someone else typed it. A backup of our server keeps its copy until that backup is deleted.",
    },
  ],
};

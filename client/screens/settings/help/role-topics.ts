import { isUsingLevels } from "@/lib/booking-rules/levels";
import { isUsingPackages } from "@/lib/credits/balances";
import type { HelpTopic } from "@/screens/settings/help/types";
import { isUsingBookingRules } from "@/screens/settings/tools/barn-tools";

export const RIDER_TOPIC: HelpTopic = {
  title: "For riders",
  summary: "Join a barn, book, move and cancel",
  icon: "calendar-outline",
  tone: "primary",
  entries: [
    {
      question: "How do I join my barn?",
      answer:
        "Choose Sign up in the menu. Type the six-character code that your barn shows you, or find the barn in the list and ask to join. Your name is all you need. The barn then assigns you a trainer.",
    },
    {
      question: "How do I book a lesson?",
      answer:
        "Open the Lesson tab, pick a day and a free time, and tap Book. You only see times when your trainer and the venue are free. For a regular time, repeat the lesson every week or two, with or without an end date. To change or stop it later, open one lesson and choose “This and following”.",
    },
    {
      question: "When is the arena free?",
      answer:
        "Tap “Venue board” on Home to see each venue’s day. Other people’s lessons show only as Busy.",
    },
    {
      question: "How do I hear of a show or the farrier?",
      answer:
        "Your barn’s events appear on Home. If one asks who’s going, open it and tap “I’m going”.",
    },
    {
      question: "How do classes and waitlists work?",
      answer:
        "Your trainer’s classes appear in the Lesson tab with the spots left. If a class is full, join its waitlist. When a spot opens, it goes to the first rider waiting who is free then, and they get a message. If your horse can’t go, you still get the spot.",
    },
    {
      question: "How do I book training for my horse?",
      answer:
        "Add your horse under Horses in the menu. Then open the Training tab and pick one or more days. A day is full once the trainer has reached their horse limit. Afterwards, History shows what your horse did, with the trainer’s note.",
    },
    {
      question: "Can I move or cancel?",
      answer:
        "Yes, until it starts. Tap the booking on Home. If your barn asks for notice, you can’t move it inside that time, and a cancellation is marked late. Past and cancelled bookings are in History.",
    },
    {
      question: "Why can’t I book a time?",
      answer:
        "Your barn may ask for notice, or limit how far ahead and how many lessons you book. The screen says which. Your trainer or the barn can still book it for you.",
      isRelevant: isUsingBookingRules,
    },
    {
      question: "Why does a class need a level?",
      answer:
        "Your barn keeps some classes for riders who are ready. Tap your name in Network to see your level. Your trainer or the barn sets it, and can still add you to the class.",
      isRelevant: isUsingLevels,
    },
    {
      question: "How many lessons do I have left?",
      answer:
        "If your barn gives you a package or monthly tuition, Home shows what is left and any make-ups. Tap it for a statement that explains each booking, or tap “Book a make-up”.",
      isRelevant: isUsingPackages,
    },
    {
      question: "Who does the barn call after a fall?",
      answer:
        "Open Contact details in the menu, and add your number, emergency contacts and a safety note. Only you, the barn and its trainers see them.",
    },
    {
      question: "Can my family share one phone?",
      answer:
        "Yes. Choose Sign up in the menu for each rider, at any barn. Tap the name at the top of Home to switch, or to see everyone’s schedule together.",
    },
    {
      question: "How do I leave a barn?",
      answer:
        "Tap “Leave this barn” in Settings. Your upcoming bookings there are cancelled, and your other profiles stay.",
    },
    {
      question: "What if I get a new phone?",
      answer:
        "Add your email in Settings now, and you can sign in on any phone with a code that we send you. A profile that you add on one phone appears on the others. If you lose a phone that had no email, join again and ask the barn to link your old profile.",
    },
  ],
};

export const TRAINER_TOPIC: HelpTopic = {
  title: "For trainers",
  summary: "Hours, classes, horses and the Board",
  icon: "ribbon-outline",
  tone: "training",
  entries: [
    {
      question: "How do I set my hours?",
      answer:
        "Open Lesson hours in the menu. Set your weekly times and lesson length, and add days away or different hours for a date. If a change affects bookings, you see them first and choose to keep or cancel them.",
    },
    {
      question: "Why does a booking have a warning?",
      answer:
        "Something changed after it was booked, such as a day away or a resting horse. Open it under “Needs you” on Home to fix, cancel or keep it. If you keep it, the warning stays, and the rider sees it too.",
    },
    {
      question: "What if I teach at two barns?",
      answer:
        "Join both with the same account. Each barn then sees your lessons at the other only as busy time. If two people share the account, turn off “Share busy times” in Settings.",
    },
    {
      question: "How many horses do I take a day?",
      answer:
        "You decide, under Horse limits in the menu. Set your usual number, and a different one for any date. Zero closes that day to training.",
    },
    {
      question: "How do I call a rider or their parent?",
      answer:
        "Open the lesson, or tap the rider in a class or in Network. Their safety note and numbers are there, with Call and Text, even without internet.",
    },
    {
      question: "Can I book for a client?",
      answer:
        "Yes, for any client of the barn, from the Lesson and Training tabs. You can choose any free start and length, repeat it every week or two, and enter a lesson up to 30 days back. A repeat with no end date stays booked 16 weeks ahead, and you’re told if a date has to be skipped. To change or stop it, open one date and choose “This and following”.",
    },
    {
      question: "What is the Board?",
      answer:
        "Tap “Open the Board” on Home, and swipe between days. Rides shows who rides which horse; tap a horse to change it. Grid shows trainers or venues, and Horses each horse’s day; tap free time to book there. Week shows all seven days. Other trainers’ bookings show as Busy. You can print the day or the week.",
    },
    {
      question: "How do I tick off the horses I train?",
      answer:
        "On Home, tap the circle to mark a horse as ridden. Tap its name to pick lunged, groundwork or skipped, and to write a line that its owner reads.",
    },
    {
      question: "How do I run a class?",
      answer:
        "Tap “New class” in the Lesson tab. Set its time, venue and number of spots, add your regulars, and repeat it weekly. Your clients can take the spots that are left, unless you open them to all clients or fill them yourself. Open the class to give each rider a horse and mark who came.",
    },
    {
      question: "What if a rider calls to cancel?",
      answer:
        "Open the booking, cancel it, and say whose decision it was: the barn’s, or the rider’s, in time or late. Late cancellations and no-shows are counted in the month’s totals.",
    },
    {
      question: "What about bad weather or illness?",
      answer:
        "Choose “Change the day” in the menu or on the Board. Pick the days and times and tick the lessons. Then move them to another venue or cancel them; the barn can also give them to a substitute. You see first which don’t fit, and afterwards who gets no email and needs a call.",
    },
    {
      question: "Where do the farrier and the show go?",
      answer:
        "Choose “Add an event” in the menu, or tap + on the Board. It shows on Home and the Board, for everyone or only staff. You can add horses, send a message and ask who’s going. An event stops no bookings unless you also rest the horses or the barn blocks a venue.",
    },
    {
      question: "How do I bill my clients?",
      answer:
        "Tackboard takes no payments for lessons. “My totals” in History counts your month for each rider, with no-shows, late cancellations and your hours taught, and exports it as a spreadsheet.",
    },
  ],
};

export const BARN_OWNER_TOPIC: HelpTopic = {
  title: "For barn owners",
  summary: "Members, venues and lesson horses",
  icon: "home-outline",
  tone: "class",
  entries: [
    {
      question: "What do I set up first?",
      answer:
        "A new barn already has opening hours, a main arena and default trainer hours. Change them under Barn hours, Venues and Trainer defaults in the menu. Then bring in a trainer. If you teach, tap “Add myself” in Network.",
    },
    {
      question: "How do people join?",
      answer:
        "Show them the join code in Network. During your free trial, a client who types it is in at once, and a trainer waits for your approval. After that, you approve everyone. You can replace the code at any time.",
    },
    {
      question: "Why can’t a client book yet?",
      answer:
        "A client needs a trainer. Open the client in Network and assign one, and check that the trainer has lesson hours.",
    },
    {
      question: "How do I add all my riders at once?",
      answer:
        "Copy them from a spreadsheet or a note, tap “Add a rider” in Network, then “Paste a list”. Names, phone numbers and trainers are picked out, and you check a preview first.",
    },
    {
      question: "What about a rider without the app?",
      answer:
        "Tap “Add a rider” in Network. You and your trainers book for them, and they need no subscription. If they join later under the same name, Home offers to link them; otherwise open either profile and tap “Link their other profile”. Their horses, bookings and contact details move over.",
    },
    {
      question: "How do lesson horses work?",
      answer:
        "Add one under Horses in the menu, with “Lesson horse” on, and set its daily maximum. Add rest days, and another horse is suggested for each of its rides. Home tells you which riders still need a horse.",
    },
    {
      question: "How do I pick horses for a whole day or week?",
      answer:
        "Tap Suggest on the Board, or Suggest horses under “Need a horse”. Each rider gets their usual horse if it’s free, and otherwise one that has less work that week. Tap a horse to change it. Nothing is saved until you tap Assign.",
    },
    {
      question: "How do I close the barn or an arena?",
      answer:
        "Add a closed date under Barn hours, or block a time under Venues. You see the bookings affected, and choose to keep or cancel them.",
    },
    {
      question: "How do I close the month?",
      answer:
        "Open History, choose “By rider” or “By trainer”, and export the table. Tap a rider for their statement, which you can share as a PDF.",
    },
    {
      question: "What happens when I remove a member?",
      answer:
        "Their upcoming bookings are cancelled, and their phone drops your barn’s data. Before you remove a trainer, you can hand their bookings to another.",
    },
    {
      question: "What if my barn needs more?",
      answer:
        "Open More tools in the menu. Nothing there shows in the rest of the app until you set it up.",
    },
    {
      question: "How do I close my barn for good?",
      answer:
        "Tap “Delete this barn” in Settings. Its members are told, and your account and other profiles stay.",
    },
  ],
};

// What booking, moving or cancelling would use or earn, found by allocating with the change made.
import type { DateFormatter } from "@/lib/core/date-formatter";
import { formatCount, formatNonZeroCounts } from "@/lib/core/text";
import { allocateCredits } from "@/lib/credits/allocation";
import { KIND_NOUNS } from "@/lib/credits/descriptions";
import type { CreditBooking, Ledger, LedgerLine } from "@/lib/credits/ledger";
import type { NewBooking } from "@/types/api.generated";

interface LineChange {
  previousLine: LedgerLine | undefined;
  line: LedgerLine;
}

/** A repeating draft has no series id until it is saved. */
export function buildCreditBooking(draft: NewBooking): CreditBooking {
  const { groupClassId = null, start = null, end = null } = draft;
  return {
    state: "booked",
    originalDate: null,
    attendance: null,
    trainingOutcome: null,
    isWaived: false,
    conflictCode: null,
    cancelledAt: null,
    cancellationCause: null,
    isLateCancellation: false,
    ...draft,
    groupClassId,
    start,
    end,
    seriesId: draft.seriesId ?? (draft.repeatWeeks ? "draft" : null),
  };
}

/** `bookings` are as they would be after the change. Returns "" if no credit is involved. */
export function describeCreditChange(
  ledgers: Map<string, Ledger>,
  bookings: CreditBooking[],
  dateFormatter: DateFormatter,
): string {
  const changes = [...ledgers].flatMap(([clientProfileId, ledger]) =>
    listLineChanges(
      ledger,
      bookings.filter((booking) => booking.clientProfileId === clientProfileId),
    ),
  );
  const changedBookings = new Set(bookings);
  const ownChanges = changes.filter(({ line }) => changedBookings.has(line.booking));
  const displacedCount = changes.filter(
    ({ previousLine, line }) =>
      !changedBookings.has(line.booking) &&
      line.result === "toBill" &&
      previousLine?.result !== "toBill",
  ).length;
  const [firstChange] = ownChanges;
  const summary =
    firstChange && bookings.length === 1
      ? describeChange(firstChange, dateFormatter)
      : summarizeChanges(ownChanges);
  if (displacedCount === 0) return summary;
  return `${summary} ${formatCount(displacedCount, "other booking")} will be billed instead.`;
}

function listLineChanges({ records, lines }: Ledger, bookings: CreditBooking[]): LineChange[] {
  const changedIds = new Set(bookings.map(({ id }) => id));
  const unchangedBookings = lines
    .map(({ booking }) => booking)
    .filter(({ id }) => !changedIds.has(id));
  const previousLinesById = new Map(lines.map((line) => [line.booking.id, line]));
  return allocateCredits({ ...records, bookings: [...unchangedBookings, ...bookings] }).lines.map(
    (line) => ({ previousLine: previousLinesById.get(line.booking.id), line }),
  );
}

function describeChange({ previousLine, line }: LineChange, { formatDate }: DateFormatter): string {
  const isCancelled = line.booking.state === "cancelled";
  const noun = KIND_NOUNS[line.booking.kind];
  const verb = isCancelled ? "Still uses" : "Uses";
  switch (line.result) {
    case "tuition":
      return isCancelled ? "A late cancellation earns no make-up." : "Covered by monthly tuition.";
    case "package":
      return `${verb} ${noun} ${line.credit.bookingCount - line.remainingCount} of ${line.credit.bookingCount} in the package.`;
    case "makeUpUsed":
      return `${verb} the make-up for ${formatDate(line.makeUp.missedBooking.date, "monthDay")}.`;
    case "makeUpEarned":
      return `Earns a make-up, good until ${formatDate(line.makeUp.endDate, "monthDay")}.`;
    case "toBill":
      return isCancelled
        ? "It will still be billed."
        : "No package covers this, so it will be billed.";
    case "overMakeUpLimit":
      return "Earns no make-up: it’s over the limit for that month.";
    case "waived":
      return "It’s waived, so nothing is used or earned.";
    case "notCounted":
      if (previousLine?.result === "package") return `The ${noun} goes back into the package.`;
      if (previousLine?.result !== "makeUpUsed") return "It won’t be billed.";
      return `The make-up can be used again until ${formatDate(previousLine.makeUp.endDate, "monthDay")}.`;
  }
}

function summarizeChanges(changes: LineChange[]): string {
  const countResults = (result: LedgerLine["result"]): number =>
    changes.filter(({ line }) => line.result === result).length;
  const countReleased = (result: LedgerLine["result"]): number =>
    changes.filter(
      ({ previousLine, line }) => previousLine?.result === result && line.result === "notCounted",
    ).length;
  const summary = formatNonZeroCounts(
    [countResults("tuition"), "covered by tuition", "covered by tuition"],
    [countResults("package"), "from the package", "from the package"],
    [countResults("makeUpUsed"), "make-up used", "make-ups used"],
    [countResults("makeUpEarned"), "make-up earned", "make-ups earned"],
    [countResults("overMakeUpLimit"), "over the make-up limit", "over the make-up limit"],
    [countReleased("tuition"), "ends without a make-up", "end without make-ups"],
    [countReleased("package"), "goes back into a package", "go back into a package"],
    [countReleased("makeUpUsed"), "make-up returned", "make-ups returned"],
    [countResults("toBill"), "to bill", "to bill"],
  );
  return summary && `${summary}.`;
}

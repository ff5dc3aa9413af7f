// What a ledger leaves a client at a given time.
import { hasEnded } from "@/lib/bookings/agenda";
import type { BarnTime } from "@/lib/core/barn-time";
import { shiftDate } from "@/lib/core/dates";
import type { BarnRecords, Profile } from "@/lib/core/records";
import type {
  BookingKind,
  CreditBooking,
  Ledger,
  MakeUp,
  PackageCredit,
  Prepayment,
} from "@/lib/credits/ledger";
import { canManageProfile, isClient } from "@/lib/permissions";
import type { PackageRecord } from "@/types/api.generated";

const FINISHED_PACKAGE_VISIBLE_DAYS = 30;

/** False for a barn that has set up no package or tuition, which then sees nothing about them. */
export function isUsingPackages({ barn, packages, tuitions }: BarnRecords): boolean {
  return barn.usesPackages === true || packages.length > 0 || tuitions.length > 0;
}

/** Nobody is billed for the barn's or a trainer's own horses. */
export function hasVisibleBalance(records: BarnRecords, viewer: Profile, member: Profile): boolean {
  return isUsingPackages(records) && isClient(member) && canManageProfile(viewer, member.id);
}

export function isPackage(prepayment: Prepayment): prepayment is PackageRecord {
  return "bookingCount" in prepayment;
}

export function listPrepayments({
  packages,
  tuitions,
}: Pick<BarnRecords, "packages" | "tuitions">): Prepayment[] {
  return [...packages, ...tuitions];
}

export function listClientPrepayments(records: BarnRecords, clientProfileId: string): Prepayment[] {
  return listPrepayments(records).filter((item) => item.clientProfileId === clientProfileId);
}

/** True once `booking` is in History: it has ended, or was cancelled. */
export function isSettled(booking: CreditBooking, now: BarnTime): boolean {
  return booking.state === "cancelled" || hasEnded(booking, now);
}

export function hasExpired({ endDate }: { endDate: string | null }, date: string): boolean {
  return endDate !== null && endDate < date;
}

/** A booking that is still ahead counts as remaining. */
export function countRemaining(credit: PackageCredit, now: BarnTime): number {
  return credit.bookingCount - credit.bookings.filter((booking) => isSettled(booking, now)).length;
}

function listOpenPackages(ledger: Ledger, now: BarnTime): PackageCredit[] {
  return ledger.packages.filter(
    (credit) => !hasExpired(credit, now.date) && countRemaining(credit, now) > 0,
  );
}

/** Lists the packages with something left, or else the one that recently ran out or expired. */
export function listCurrentPackages(ledger: Ledger, now: BarnTime): PackageCredit[] {
  const openPackages = listOpenPackages(ledger, now);
  if (openPackages.length > 0) return openPackages;
  const firstDate = shiftDate(now.date, -FINISHED_PACKAGE_VISIBLE_DAYS);
  return ledger.packages
    .filter((credit) => {
      const endDate =
        countRemaining(credit, now) > 0 ? credit.endDate : credit.bookings.at(-1)?.date;
      return endDate && endDate >= firstDate;
    })
    .slice(-1);
}

/** Lists the make-ups that can still be booked. */
export function listUnusedMakeUps(ledger: Ledger, today: string): MakeUp[] {
  return ledger.makeUps.filter((makeUp) => !makeUp.booking && !hasExpired(makeUp, today));
}

/** Lists the make-ups that are unused, or whose booking is still ahead. */
export function listCurrentMakeUps(ledger: Ledger, now: BarnTime): MakeUp[] {
  return ledger.makeUps.filter((makeUp) =>
    makeUp.booking ? !isSettled(makeUp.booking, now) : !hasExpired(makeUp, now.date),
  );
}

/** Returns the kind of which all of the client's packages together have exactly one left. */
export function findLastCreditKind(ledger: Ledger, now: BarnTime): BookingKind | undefined {
  const openPackages = listOpenPackages(ledger, now);
  return openPackages.find(
    (credit) =>
      countRemaining(credit, now) === 1 &&
      !openPackages.some((other) => other !== credit && other.kind === credit.kind),
  )?.kind;
}

import type { QueryObserverBaseResult } from "@tanstack/react-query";

import { ApiError, type ApiErrorCode } from "@/lib/core/api-error";
import type { BookingConflict } from "@/types/api.generated";

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Please try again.";

export const CONFLICT_MESSAGES: Record<BookingConflict["code"], string> = {
  outside_booking_window: "That time has passed or is too far ahead.",
  class_staff_only: "The barn picks the riders for this class.",
  level_too_low: "The class is for riders at a higher level.",
  lesson_booking_closed: "Private lessons are booked through the barn.",
  notice_too_short: "The barn needs more notice than that.",
  too_far_ahead: "The barn doesn’t take bookings that far ahead.",
  upcoming_limit_reached: "That’s more upcoming lessons than the barn allows at once.",
  barn_closed: "The barn is closed then.",
  trainer_unavailable: "The trainer isn’t available then.",
  venue_unavailable: "The venue isn’t available then.",
  trainer_busy: "The trainer is already booked then.",
  venue_full: "The venue is full then.",
  class_full: "The class has no spots left.",
  client_busy: "The rider already has a lesson then.",
  horse_unavailable: "The horse isn’t available that day.",
  horse_busy: "The horse is already booked then.",
  horse_lesson_limit_reached: "The horse has no rides left that day.",
  training_limit_reached: "The trainer is full that day.",
};

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  account_deleted: "This account has been deleted.",
  barn_expired: "The barn was paused when you tried that.",
  secure_store_failed:
    "This phone’s secure storage isn’t working. Restart the phone, then try again.",
  billing_unavailable: "Subscriptions can’t be bought in the app right now.",
  body_too_large: "That’s too large to send.",
  booking_cancelled: "That booking has been cancelled.",
  booking_conflict: "That time is no longer free.",
  booking_started: "It has already started. Ask your trainer to change it.",
  email_required: "Add your email first.",
  forbidden: "You can’t do that from this profile.",
  id_in_use: UNKNOWN_ERROR_MESSAGE,
  inside_notice_period:
    "It’s too close to the start to move it. You can cancel it late and book again.",
  internal_error: UNKNOWN_ERROR_MESSAGE,
  invalid_join_code: "No barn has that code. Check it and try again.",
  invalid_sign_in_code: "That code is wrong or has expired.",
  invalid_state: "That has changed in the meantime. Have another look.",
  invalid_token: "Please sign in again.",
  limit_reached: "There’s no room for more of these. Remove some that you no longer need.",
  member_expired: "Your profile was read-only when you tried that.",
  method_not_allowed: UNKNOWN_ERROR_MESSAGE,
  network_unreachable: "Can’t reach Tackboard. Check your signal and try again.",
  not_found: "That no longer exists.",
  photo_unreadable: "That photo couldn’t be opened. Check your signal, or pick another.",
  profile_deleted: "This profile has been deleted.",
  rate_limited: "Too many tries. Wait a while, then try again.",
  service_unavailable: "Tackboard is having trouble. Try again in a moment.",
  validation_failed: "Some of those details aren’t valid.",
};

const REASON_MESSAGES: Record<NonNullable<ApiError["reason"]>, string> = {
  delegate_limit_reached: "That profile is already shared with as many people as it can be.",
  delegate_revoked: "This profile is no longer shared with you.",
  holder_required: "Only the person who shared this profile with you can do that.",
  member_left: "That person has left the barn, or has a new profile.",
  not_own_booking: "That now belongs to another trainer or rider.",
  not_own_horse: "That horse now has another owner.",
  too_many_applicants: "This barn has too many requests waiting. Ask it for its join code.",
  too_many_barns: "One account can own up to 20 barns.",
  too_many_bookings:
    "That’s more bookings than one person can make, counting cancelled ones. Ask someone at the barn to book it.",
  too_many_horses: "A member can have up to 100 horses, and a barn 1,000. Delete one first.",
  trainer_not_assigned: "That’s with a trainer who isn’t yours now.",
  unusable_photo: "That photo can’t be used. Pick a JPEG, PNG or WebP, or a smaller one.",
  wrong_lesson_length: "The trainer’s lesson length has changed. Please pick a time again.",
};

export function describeRefusal({
  code,
  reason,
  conflicts,
}: Pick<ApiError, "code" | "reason" | "conflicts">): string {
  const [conflict] = conflicts;
  // A newer server can send a code that this release does not know.
  return (
    (conflict && CONFLICT_MESSAGES[conflict.code]) ??
    (reason && REASON_MESSAGES[reason]) ??
    ERROR_MESSAGES[code] ??
    UNKNOWN_ERROR_MESSAGE
  );
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeRefusal(error) : UNKNOWN_ERROR_MESSAGE;
}

/** Returns undefined while a failed query runs again. */
export function describeQueryError(query: QueryObserverBaseResult): string | undefined {
  return query.error && !query.isFetching ? describeError(query.error) : undefined;
}

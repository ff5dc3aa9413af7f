import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { ListingFields } from "@/components/listing/ListingFields";
import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { buildListing, buildListingValues, LISTING_SCHEMA } from "@/lib/barns/listing-form";
import { MutationFormScreen } from "@/screens/profiles/MutationFormScreen";

export function EditListingScreen(): ReactNode {
  const { barn, categories } = useRecords();
  const form = useForm({
    resolver: zodResolver(LISTING_SCHEMA),
    defaultValues: buildListingValues(barn),
  });
  const timeZone = useWatch({ control: form.control, name: "timeZone" });
  return (
    <MutationFormScreen
      title="Listing"
      submitLabel="Save listing"
      form={form}
      buildDraft={(values) => ({ type: "saveBarn", payload: buildListing(values, categories) })}
    >
      <ListingFields control={form.control} categories={categories} />
      {timeZone !== barn.timeZone && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="Hours and bookings keep their clock times in the new time zone."
        />
      )}
    </MutationFormScreen>
  );
}

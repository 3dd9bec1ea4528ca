import { useAction, useLocale, useOnline } from "@car-auction/client";
import { SAVED_NAME_LENGTH, type Search, savedSearchForm } from "@car-auction/contract/search";
import { activeFilters, searchKey } from "@car-auction/rules/search";
import {
  ActionError,
  Button,
  FormField,
  IconButton,
  OfflineNotice,
  Sheet,
  Text,
  toast,
} from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { deviceZone, useSavedSearches } from "./queries";
import { searchText } from "./wording";

function SaveSheet({ search, onClose }: { search: Search; onClose(): void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const online = useOnline();
  const description = searchText(locale, search);
  const form = useForm({
    resolver: zodResolver(savedSearchForm),
    defaultValues: { name: description.slice(0, SAVED_NAME_LENGTH) },
  });
  const save = useAction(api.search.save, {
    onSuccess() {
      onClose();
      toast(t("search.saved.done"));
    },
  });
  const submit = form.handleSubmit(({ name }) =>
    save.mutate({ name, search, timeZone: deviceZone() }),
  );
  return (
    <Sheet
      open
      title={t("search.saved.save")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          busy={save.isPending}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <Text>{description}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t("search.saved.name")}
        hint={t("search.saved.promise")}
        maxLength={SAVED_NAME_LENGTH}
        onSubmitEditing={submit}
      />
      <OfflineNotice />
      <ActionError action={save} />
    </Sheet>
  );
}

export function SaveSearchButton({ search }: { search: Search }): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const saved = useSavedSearches().data?.items ?? [];
  if (activeFilters(search).length === 0) return null;
  const isSaved = saved.some((other) => searchKey(other.search) === searchKey(search));
  return (
    <>
      {isSaved ? (
        <IconButton
          variant="primary"
          icon="bookmark-outline"
          label={t("search.saved.already")}
          href="/searches"
        />
      ) : (
        <IconButton
          variant="plain"
          icon="bookmark-outline"
          label={t("search.saved.save")}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <SaveSheet search={search} onClose={() => setOpen(false)} />}
    </>
  );
}

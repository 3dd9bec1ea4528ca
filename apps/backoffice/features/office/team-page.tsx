import { useAction, useT } from "@car-auction/client";
import type { User } from "@car-auction/contract/account";
import { STAFF_ROLES } from "@car-auction/contract/base";
import { staffRolesSchema } from "@car-auction/contract/office";
import { Button, ConfirmSheet, FormField, Loaded, Screen, Text, Toggle } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";
import { Table } from "@/lib/table";

type Member = Pick<User, "email" | "staffRoles">;

function RolesSheet({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(staffRolesSchema),
    defaultValues: { email: member.email, roles: member.staffRoles },
  });
  const save = useAction(api.staff.office.setRoles, { onSuccess: onClose });
  const roles = form.watch("roles");
  return (
    <ConfirmSheet
      open
      title={t("staff.office.roles")}
      confirmLabel={t("common.save")}
      action={save}
      onClose={onClose}
      onConfirm={form.handleSubmit((input) => save.mutate(input))}
    >
      <FormField
        control={form.control}
        name="email"
        label={t("account.email")}
        inputMode="email"
        readOnly={member.email !== ""}
      />
      {STAFF_ROLES.map((role) => (
        <Toggle
          key={role}
          label={t(`staff.office.role.${role}`)}
          detail={t(`staff.office.roleDetail.${role}`)}
          checked={roles.includes(role)}
          onChange={(on) =>
            form.setValue("roles", on ? [...roles, role] : roles.filter((each) => each !== role))
          }
        />
      ))}
      <Text variant="muted">{t("staff.office.noRoles")}</Text>
    </ConfirmSheet>
  );
}

export function TeamPage(): ReactNode {
  const t = useT();
  const team = useQuery(api.staff.office.team.queryOptions());
  const isAdmin = useHasRole("admin");
  const [editing, setEditing] = useState<Member | null>(null);
  const title = t("staff.common.pages.team");
  const add = (
    <Button
      small
      icon="add-outline"
      label={t("staff.office.addStaff")}
      disabled={!isAdmin}
      onPress={() => setEditing({ email: "", staffRoles: ["operator"] })}
    />
  );
  return (
    <Screen wide title={title} actions={add}>
      <Loaded query={team}>
        {({ items }) => (
          <Table
            label={title}
            rows={items}
            keyOf={({ id }) => id}
            empty={t("common.nothingFound")}
            columns={[
              { title: t("account.email"), cell: ({ email }) => email },
              {
                title: t("staff.office.roles"),
                cell: ({ staffRoles }) =>
                  staffRoles.map((role) => t(`staff.office.role.${role}`)).join(", "),
              },
              {
                title: t("staff.common.act"),
                cell: (member) => (
                  <Button
                    small
                    variant="secondary"
                    className="self-start"
                    text={t("common.edit")}
                    label={`${t("common.edit")}: ${member.email}`}
                    disabled={!isAdmin}
                    onPress={() => setEditing(member)}
                  />
                ),
              },
            ]}
          />
        )}
      </Loaded>
      {editing && <RolesSheet member={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

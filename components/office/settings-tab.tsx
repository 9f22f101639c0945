import { useState, type ReactElement } from "react";
import { useAction, useRead } from "@/hooks/use-api";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import type { GameSettings } from "@/shared/contracts/game-settings";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row, SwitchRow } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { ConfirmSheet, Sheet } from "../ui/sheet";
import { Loaded } from "../ui/states";
import { InviteButton } from "./invite-button";
import { LineForm } from "./line-form";

const LINES = {
  name: { maxLength: 60, autoCapitalize: "words" },
  contact: { maxLength: 254, inputMode: "email" },
  privacyUrl: { maxLength: 500, inputMode: "url" },
} as const;

type Line = keyof typeof LINES;
type Setting<Name> = { name: Name; settings: GameSettings };

async function saveSettings(body: Partial<GameSettings>): Promise<void> {
  await api("PATCH /admin/settings", { body });
  await refresh();
}

function LineSetting({ name, settings }: Setting<Line>): ReactElement {
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const title = t(`settings.${name}.title`);
  return (
    <>
      <Row title={title} detail={settings[name] ?? t("settings.notSet")} onPress={() => setEditing(true)} />
      {editing && (
        <Sheet title={title} onClose={close}>
          <LineForm
            label={t(`settings.${name}.label`)}
            initial={settings[name] ?? ""}
            whenInvalid={t(`settings.${name}.invalid`)}
            onSave={(text) => saveSettings({ [name]: text || null }).then(close)}
            {...LINES[name]}
          />
        </Sheet>
      )}
    </>
  );
}

function SwitchSetting({ name, settings }: Setting<Exclude<keyof GameSettings, Line>>): ReactElement {
  const saving = useAction((on: boolean) => saveSettings({ [name]: on }));
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.text`)}
      value={saving.isPending ? saving.variables : settings[name]}
      onChange={saving.mutate}
    />
  );
}

function ReplaceInvite(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" label={t("invite.replace")} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t("invite.replace")}
          text={t("invite.replaceText")}
          confirm={t("invite.replace")}
          onConfirm={() => api("POST /admin/settings/invite", {}).then(() => refresh())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SettingsTab(): ReactElement {
  return (
    <Loaded query={useRead("GET /admin/settings", {}, { saved: false })}>
      {(settings) => (
        <>
          <SectionHeader title={t("settings.about")} note={t("settings.aboutNote")} />
          <CardList>
            <LineSetting name="name" settings={settings} />
            <LineSetting name="contact" settings={settings} />
            <LineSetting name="privacyUrl" settings={settings} />
          </CardList>
          <SectionHeader title={t("settings.playing")} />
          <CardList>
            <SwitchSetting name="holdoverGuesses" settings={settings} />
            <SwitchSetting name="premiumForAll" settings={settings} />
            <SwitchSetting name="inviteOnly" settings={settings} />
          </CardList>
          <InviteButton />
          {settings.inviteOnly && <ReplaceInvite />}
        </>
      )}
    </Loaded>
  );
}

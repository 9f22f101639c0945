import type { ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { unique } from "@/shared/lists";
import { ChipGroup } from "../ui/chip-group";
import { SectionHeader } from "../ui/section-header";
import { Loaded, Notice } from "../ui/states";

export function ServicePicker(): ReactElement {
  const { t } = useLocale();
  const { region, services: mine, save } = usePreferences();
  const toggle = (name: string): void => void save({ services: { [name]: !mine.includes(name) } });
  return (
    <>
      <SectionHeader title={t("profile.services")} />
      <Loaded query={useRead("GET /services", { query: { region } })} rows={1}>
        {({ services }) =>
          services.length + mine.length ? (
            <ChipGroup
              values={unique([...services, ...mine])}
              labelOf={(name) => name}
              isSelected={(name) => mine.includes(name)}
              onPress={toggle}
            />
          ) : (
            <Notice icon="tv" text={t("profile.noServices")} />
          )
        }
      </Loaded>
    </>
  );
}

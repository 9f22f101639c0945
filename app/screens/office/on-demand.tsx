import { useFocusEffect } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import { MissingScreen, WaitingScreen } from "@/components/ui/waiting-screen";
import { useOnDemand, useUser } from "@/hooks/use-api";
import { widen } from "@/lib/device/layout";
import type { OfficeParams } from "@/lib/device/office-params";
import { OFFICE_PATHS } from "./paths";

type Name = keyof OfficeParams;
type Props = { route: { name: Name } };

function ForOrganiser(props: Props): ReactElement {
  useFocusEffect(widen);
  const code = useOnDemand("back office", () => import("./back-office"));
  if (!code.data) return <WaitingScreen query={code} />;
  const Loaded = code.data.SCREENS[props.route.name] as ComponentType<Props>;
  return <Loaded {...props} />;
}

/** Stands in for every back office screen, so that only organisers download them. */
function OnDemand(props: Props): ReactElement {
  return useUser()?.organiser ? <ForOrganiser {...props} /> : <MissingScreen />;
}

export const OFFICE_SCREENS = Object.fromEntries(Object.keys(OFFICE_PATHS).map((name) => [name, OnDemand])) as Record<
  Name,
  typeof OnDemand
>;

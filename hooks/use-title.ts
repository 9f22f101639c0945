import type { UseQueryResult } from "@tanstack/react-query";
import type { Title } from "@/shared/contracts/catalog";
import { useRead } from "./use-api";
import { usePreferences } from "./use-preferences";

export function useTitle(id: number): UseQueryResult<Title> {
  return useRead("GET /titles/{id}", { params: { id }, query: { region: usePreferences().region } });
}

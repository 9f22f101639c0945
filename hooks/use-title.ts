import type { UseQueryResult } from "@tanstack/react-query";
import type { Sent } from "@/shared/contracts";
import type { Title } from "@/shared/contracts/catalog";
import { useRead } from "./use-api";
import { usePreferences } from "./use-preferences";

export function titleRequest(id: number, region: string): Sent<"GET /titles/{id}"> {
  return { params: { id }, query: { region } };
}

export function useTitle(id: number): UseQueryResult<Title> {
  return useRead("GET /titles/{id}", titleRequest(id, usePreferences().region));
}

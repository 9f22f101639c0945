import { create } from "zustand";

type Toast = { title?: string; text: string; action?: { label: string; run(): void } };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast | null): void {
  useToast.setState({ toast });
}

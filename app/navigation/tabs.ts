import type { IconName } from "@/components/ui/icon";
import type { StackParams, TabParams } from "@/lib/device/navigation";

type Tab = { name: keyof TabParams; first: keyof StackParams; path: string; icon: IconName; label: string };

export const TABS = [
  { name: "HomeTab", first: "Home", path: "", icon: "home", label: "home.title" },
  { name: "BoxOfficeTab", first: "BoxOffice", path: "box-office", icon: "chart", label: "charts.title" },
  { name: "PlayTab", first: "Play", path: "play", icon: "trophy", label: "play.title" },
  { name: "DiaryTab", first: "Diary", path: "diary", icon: "diary", label: "diary.title" },
  { name: "ProfileTab", first: "Profile", path: "profile", icon: "profile", label: "profile.title" },
] as const satisfies Tab[];

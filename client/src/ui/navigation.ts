import { router, useFocusEffect, usePathname, type Href } from "expo-router";
import { use, useCallback } from "react";
import { ListPaneContext } from "./layout";

/** Back, or to `fallback` when the screen was opened by its address and nothing is behind it. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** How a list opens a row: on top of itself on a phone, in place of the last detail at a desk. */
export function useOpenFromList(): (href: Href) => void {
  const beside = use(ListPaneContext);
  const showingDetail = usePathname().lastIndexOf("/") > 0;
  return beside && showingDetail ? router.replace : router.push;
}

/** A route named `new` or `edit` is a form, and opens as a sheet. */
export function stackOptions({ route }: { route: { name: string } }): {
  headerShown: false;
  presentation: "modal" | "card";
} {
  return {
    headerShown: false,
    presentation: /(^|\/)(new|edit)$/.test(route.name) ? "modal" : "card",
  };
}

let mayLeaveScreen: (() => Promise<boolean>) | null = null;

/** While its screen is on top, `check` has a say before `switchTo` leaves it. */
export function useLeaveCheck(check: () => Promise<boolean>): void {
  useFocusEffect(
    useCallback(() => {
      mayLeaveScreen = check;
      return () => {
        if (mayLeaveScreen === check) mayLeaveScreen = null;
      };
    }, [check]),
  );
}

/** Goes to another tool. Back returns to this one, and no tool piles up in the stack twice. */
export async function switchTo(href: Href): Promise<void> {
  if (mayLeaveScreen && !(await mayLeaveScreen())) return;
  router.push(href, { dangerouslySingular: true });
}

import { useScrollToTop } from "@react-navigation/native";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { refresh } from "@/lib/api/queries";
import { IconButton } from "./button";
import { CardSlice } from "./card";
import { LongList } from "./long-list";
import { OfflineBanner } from "./states";
import { Text } from "./text";

export function BackButton(): ReactElement {
  const go = useGo();
  return <IconButton icon="back" label={useLocale().t("common.back")} onPress={() => go.goBack()} />;
}

type HeaderProps = { title: string; subtitle?: string; back?: boolean; actions?: ReactNode };

export function Header({ title, subtitle, back, actions }: HeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pt-5">
      {back && (
        <View className="me-1">
          <BackButton />
        </View>
      )}
      <View className="flex-1">
        <Text role="heading" variant={back ? "title" : "display"}>
          {title}
        </Text>
        {subtitle && (
          <Text variant={back ? "caption" : "body"} tone="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

function Frame({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactElement {
  return (
    // iOS scroll views make room for the keyboard themselves. Android, drawn edge to edge, does not resize for it.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === "android"} className="flex-1 bg-page">
      <View className="flex-1" style={{ paddingTop: useSafeAreaInsets().top }}>
        <OfflineBanner />
        {children}
        {footer && <View className="gap-2 border-t border-line px-4 py-2.5">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return Platform.OS === "web" ? undefined : <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />;
}

const SCROLLING = {
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
  showsVerticalScrollIndicator: false,
} as const;

type ScreenProps = Pick<ScrollViewProps, "onScroll"> & {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
};

export function Screen({ children, footer, scrollRef, onScroll }: ScreenProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  useScrollToTop(scroller);
  return (
    <Frame footer={footer}>
      <ScrollView
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={16}
        refreshControl={usePullToRefresh()}
        contentContainerClassName="gap-3 px-4 pb-6"
        {...SCROLLING}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListProps<T> = Pick<FlashListProps<T>, "data" | "renderItem" | "keyExtractor" | "onEndReached" | "getItemType"> & {
  above: ReactNode;
  below?: ReactNode;
  footer?: ReactNode;
  listRef?: RefObject<FlashListRef<T> | null>;
};

/** A screen around a long list, which draws only the rows in view. */
export function ListScreen<T>({ above, below, footer, listRef, ...list }: ListProps<T>): ReactElement {
  const ownRef = useRef<FlashListRef<T>>(null);
  useScrollToTop((listRef ?? ownRef) as RefObject<FlashListRef<T>>);
  return (
    <Frame footer={footer}>
      <LongList
        ref={listRef ?? ownRef}
        refreshControl={usePullToRefresh()}
        ListHeaderComponent={<View className="gap-3 px-4 pb-3">{above}</View>}
        ListFooterComponent={<View className="gap-3 px-4 pb-6 pt-3">{below}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1.5}
        {...SCROLLING}
        {...list}
      />
    </Frame>
  );
}

/** A long list whose rows together make one card. */
export function CardListScreen<T>({ renderItem, ...screen }: ListProps<T>): ReactElement {
  const count = screen.data?.length ?? 0;
  return (
    <ListScreen
      {...screen}
      renderItem={(row) => (
        <CardSlice first={row.index === 0} last={row.index === count - 1}>
          {renderItem?.(row)}
        </CardSlice>
      )}
    />
  );
}

import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { cn } from "./cn";
import { Press } from "./press";

type Props = {
  children: ReactNode;
  highlighted?: boolean;
  onPress?(): void;
  className?: string;
  testID?: string;
  accessibilityHint?: string;
};

export function Card({ highlighted, onPress, className, ...props }: Props): ReactElement {
  const classes = cn(
    "rounded-card border p-3.5",
    highlighted ? "border-accent/40 bg-accent/10" : "border-line bg-card",
    className,
  );
  return onPress ? <Press onPress={onPress} className={classes} {...props} /> : <View className={classes} {...props} />;
}

function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** A short list in one card. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="py-0">
      {Children.toArray(children).map((row, at) => (
        <Fragment key={(row as ReactElement).key}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's share of a card, for long lists that draw only the rows in view. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={cn(
        "mx-4 border-x border-line bg-card px-3.5",
        first && "rounded-t-card border-t",
        last && "rounded-b-card border-b",
      )}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}

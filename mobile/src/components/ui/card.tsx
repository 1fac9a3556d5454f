import { clsx } from "clsx";
import { type ReactElement, Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useTheme } from "@/theme/theme-context";

import { Divider } from "./divider";

const VARIANTS = {
  padded: "rounded-card border border-border bg-card p-4",
  rows: "rounded-card border border-border bg-card px-4",
  inset: "rounded-input bg-background p-3.5",
  insetRows: "rounded-input bg-background px-3.5",
};

interface CardProps extends Omit<ViewProps, "style"> {
  /** `rows` draws a divider between its direct children. `inset` is a panel in a card or sheet. */
  variant?: keyof typeof VARIANTS;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function Card({
  variant = "padded",
  className,
  children,
  ...props
}: CardProps): ReactElement {
  const { shadows } = useTheme();
  const isInset = variant === "inset" || variant === "insetRows";
  const hasRows = variant === "rows" || variant === "insetRows";

  return (
    <View
      className={clsx(VARIANTS[variant], className)}
      style={isInset ? undefined : shadows.card}
      {...props}
    >
      {hasRows ? insertDividers(children) : children}
    </View>
  );
}

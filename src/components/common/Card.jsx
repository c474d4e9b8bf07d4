import { Children, Fragment } from "react";
import { Pressable, View } from "react-native";

import Divider from "@/components/common/Divider";

const VARIANTS = { padded: "p-4", list: "px-4 py-0.5" };

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 ? <Divider /> : null}
      {child}
    </Fragment>
  ));
}

/** A rounded surface. The `list` variant holds rows and draws a divider between them. */
export default function Card({
  variant = "padded",
  onPress,
  className = "",
  children,
  ...viewProps
}) {
  const cardClassName = `rounded-card bg-surface ${VARIANTS[variant]} ${className}`;
  const content = variant === "list" ? insertDividers(children) : children;

  if (!onPress) {
    return (
      <View className={cardClassName} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
      {...viewProps}
    >
      {content}
    </Pressable>
  );
}

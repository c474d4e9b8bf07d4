import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import PagedList from "@/components/common/PagedList";
import SkeletonList from "@/components/common/SkeletonList";

// The row of filter chips above the list provides the top spacing.
const CONTENT_STYLE = { paddingTop: 0 };

/** A PagedList of the Jobs tab, which scrolls to its first row when the tab is pressed again. */
export default function JobList(listProps) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      skeleton={<SkeletonList />}
      contentContainerStyle={CONTENT_STYLE}
      hasFloatingButton
      {...listProps}
    />
  );
}

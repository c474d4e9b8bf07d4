import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import { deepLinkReceived } from "@/store/deepLinkSlice";

/**
 * Passes the system's links to the store. The launch link is read on every mount, because Android
 * can launch a new activity, with a new link, in a process whose store is still running.
 */
export default function DeepLinkReceiver() {
  const { deepLinks } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    function handleUrl(url) {
      if (url) dispatch(deepLinkReceived(url));
    }

    deepLinks.getInitialUrl().then(handleUrl);
    return deepLinks.subscribe(handleUrl);
  }, [deepLinks, dispatch]);

  return null;
}

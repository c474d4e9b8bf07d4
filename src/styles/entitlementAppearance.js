export const ENTITLEMENT_APPEARANCE = {
  mapContact: { icon: "map", tone: "success" },
  cityAlerts: { icon: "notifications", tone: "accent" },
  noAds: { icon: "eye-off", tone: "info" },
};
